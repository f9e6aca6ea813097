#!/bin/sh
# The tests need Chromium, PostgreSQL, PgBouncer and OpenSSL. Installs Debian's packages where it may, and otherwise
# says what is missing. It looks where the tests do.
set -eu

has() { command -v "$1" >/dev/null 2>&1; }

has_chromium() {
  [ -n "${CHROMIUM_PATH:-}" ] || has chromium-headless-shell ||
    has chromium || has chromium-browser || has google-chrome
}

has_postgresql() {
  has psql || return 1
  has initdb || [ -x "$(pg_config --bindir 2>/dev/null)/initdb" ] ||
    ls /usr/lib/postgresql/*/bin/initdb >/dev/null 2>&1
}

missing() {
  has_chromium || printf ' chromium-headless-shell'
  has_postgresql || printf ' postgresql'
  has pgbouncer || [ -x /usr/sbin/pgbouncer ] || printf ' pgbouncer'
  has openssl || printf ' openssl'
}

as_root() {
  if [ "$(id -u)" = 0 ]; then "$@"; else sudo -n "$@"; fi
}

# Any Chromium will do, but the tests are much quicker in the headless shell.
wanted() {
  missing
  if [ -z "${CHROMIUM_PATH:-}" ] && has_chromium && ! has chromium-headless-shell &&
    apt-cache show chromium-headless-shell >/dev/null 2>&1; then
    printf ' chromium-headless-shell'
  fi
}

if [ -n "$(wanted)" ] && has apt-get && as_root true 2>/dev/null; then
  echo "Installing:$(wanted)"
  as_root apt-get update -qq || true
  as_root env DEBIAN_FRONTEND=noninteractive apt-get install -y -qq --no-install-recommends $(wanted) || true
fi

if [ -n "$(missing)" ]; then
  echo "The tests need:$(missing). On Debian: sudo apt-get install$(missing)" >&2
  echo "Elsewhere, put initdb and psql (PostgreSQL 15+), pgbouncer and openssl on PATH and name the browser in CHROMIUM_PATH." >&2
  exit 1
fi
