import type { DeviceRequest, Push } from "@shiftpoints/contract";

/** Where a push vendor plugs in. Without one, the app collects its pushes from GET /pushes. */
export type PushDelivery = {
  /** A rejection means "try again later", so a push may be handed over more than once. */
  deliver: (push: Push, devices: DeviceRequest[]) => Promise<void>;
};
