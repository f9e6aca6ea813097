#!/bin/sh
# npm runs this before it packs, and when it installs from a git URL. pnpm runs it after each of
# its own installs too, where there is nothing to do.
case "${npm_config_user_agent:-}" in
  pnpm*) ;;
  *) exec make build >&2 ;;
esac
