import { customType } from "drizzle-orm/pg-core";

/** Read back as `toISOString()` writes it, because the rules compare instants as text. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => "timestamp (3) with time zone",
  fromDriver: (stored) => new Date(stored).toISOString(),
});

export const bytes = customType<{ data: Uint8Array }>({ dataType: () => "bytea" });
