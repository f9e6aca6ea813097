import { vi } from "vitest";

// A worker keeps its libraries and its Chromium from file to file. Our own modules start afresh.
vi.resetModules();
