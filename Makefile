# Needs only Node 20.19+ and make. pnpm comes through npx, so nothing is installed globally.
PNPM := npx --yes pnpm@12.31.0
BIN := node_modules/.bin
NODE_TS := node --import tsx

MAKEFLAGS += --no-print-directory

export EXPO_NO_TELEMETRY := 1

# Folders are listed too, so that deleting a file also makes a build stale.
sources = $(shell find $(1) \( -name node_modules -o -name dist -o -name test -o -name ios \
	-o -name android -o -name '.?*' \) -prune -o -print)

INSTALLED := node_modules/.installed
BACKEND := dist/backend/cli.js
WEB := dist/web/index.html

# Hermes' compiler is not published for Linux on Arm, so there the phones' bundles stay JavaScript.
WITHOUT_HERMES := $(if $(filter Linux-aarch64,$(shell uname -s)-$(shell uname -m)),--no-bytecode)

.DEFAULT_GOAL := help
.DELETE_ON_ERROR:
.PHONY: help start dev phone demo build test check test-tools test-unit test-native test-e2e bench
.PHONY: test-packages test-postgres test-embedded test-release test-release-phone test-release-server

help:
	@echo "make start   Serve the API and the web app on this machine"
	@echo "make test    Run the everyday checks (parts: check, test-unit, test-native, test-e2e)"
	@echo "make test-release  Test the package, kills, full disks, the phones' bundles and Expo Go"
	@echo "make demo    Serve a demo company with six months of history"
	@echo "make dev     Run the backend and Expo, reloading on each change"
	@echo "make phone   Open the backend to the local network and start Expo for a phone"
	@echo "make bench   Time every route and screen"

$(INSTALLED): pnpm-lock.yaml pnpm-workspace.yaml
	@node -e 'const [a, b] = process.versions.node.split("."); process.exit(a * 100 + +b < 2019 ? 1 : 0)' \
		|| { echo "Shiftpoints needs Node 20.19 or later." >&2; exit 1; }
	CI=true $(PNPM) install --frozen-lockfile
	@touch $@

$(BACKEND): $(INSTALLED) package.json scripts/bundleBackend.ts $(call sources,apps/backend packages infra)
	$(NODE_TS) scripts/bundleBackend.ts

# The web build always calls the server that it came from. The folders of Jest and Expo are made
# first, since making them later would leave the build stale.
$(WEB): $(INSTALLED) scripts/compressWeb.ts $(call sources,apps/mobile packages)
	@mkdir -p apps/mobile/.cache apps/mobile/.expo
	cd apps/mobile && env -u EXPO_PUBLIC_API_URL -u WEB_OUT_DIR npm run --silent build:web
	$(NODE_TS) scripts/compressWeb.ts apps/mobile/dist/web dist/web

build: $(BACKEND) $(WEB)

start: build
	@exec node $(BACKEND)

demo: $(WEB)
	@exec $(NODE_TS) apps/backend/demo/serveDemo.ts

dev: $(INSTALLED)
	@mkdir -p dist/web
	@exec $(NODE_TS) scripts/runWithExpo.ts dev

phone: build
	@exec $(NODE_TS) scripts/runWithExpo.ts phone

# Two parts run at a time. The longest start first, so that the short ones fill the end.
# ONLY narrows a part to some files: make test-e2e ONLY=refresh
test: test-tools $(INSTALLED)
	@$(MAKE) -j2 $(addprefix part-,test-e2e check test-native test-postgres test-embedded test-packages)

# A part has no prerequisites here, or make may not start it until another has ended.
part-%:
	@$(MAKE) $*

test-tools:
	@sh scripts/ensureTestTools.sh

check: $(INSTALLED)
	$(BIN)/biome ci --error-on-warnings
	$(BIN)/tsc -p .
	$(BIN)/tsc -p apps/mobile
	$(BIN)/knip
	$(NODE_TS) scripts/checkLayers.ts
	$(NODE_TS) scripts/checkWords.ts
	$(BIN)/remark --frail --quiet --no-stdout *.md docs

# The next three in one run.
test-unit: test-tools $(INSTALLED)
	$(BIN)/vitest run --project packages --project scripts --project 'backend-*' $(ONLY)

test-packages: $(INSTALLED)
	$(BIN)/vitest run --project packages --project scripts $(ONLY)

test-postgres: test-tools $(INSTALLED)
	$(BIN)/vitest run --project backend-postgres $(ONLY)

test-embedded: test-tools $(INSTALLED)
	$(BIN)/vitest run --project backend-pglite --project backend-infra $(ONLY)

test-native: $(INSTALLED)
	cd apps/mobile && npm run --silent test -- $(ONLY)

test-e2e: test-tools build
	WEB_OUT_DIR="$(CURDIR)/dist/web" $(BIN)/vitest run --project e2e $(ONLY)

test-release: test-tools build
	@$(MAKE) -j2 test-release-phone test-release-server

# One after the other, since a start of Metro empties the style sheets of any that is running.
test-release-phone: test-tools build
	cd apps/mobile && EXPO_OFFLINE=1 npm run --silent build:native -- $(WITHOUT_HERMES)
	$(BIN)/vitest run --project release-phone $(ONLY)

test-release-server: test-tools build
	WEB_OUT_DIR="$(CURDIR)/dist/web" $(BIN)/vitest run --project release-server --project release-database $(ONLY)

.PHONY: test-hermes
test-hermes: $(INSTALLED)
	node apps/mobile/test/hermes/run.mjs

bench: test-tools build
	$(NODE_TS) bench/api/run.ts
	$(NODE_TS) bench/leads/run.ts
	$(NODE_TS) bench/stalls/run.ts
	$(NODE_TS) bench/photos/run.ts
	$(NODE_TS) bench/photos/log.ts
	$(NODE_TS) bench/plumbing/run.ts
	$(NODE_TS) bench/import/run.ts
	$(NODE_TS) bench/hearing/run.ts
	$(NODE_TS) bench/screens/run.ts
