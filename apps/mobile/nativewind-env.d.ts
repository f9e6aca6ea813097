/// <reference types="nativewind/types" />
/// <reference types="expo/types" />

declare module "*.ttf" {
  const asset: number;
  export default asset;
}

// The package has types only for its index, from which Metro would take every icon.
declare module "@lucide/icons/icons/*" {
  const icon: import("@lucide/icons").LucideIconData;
  export default icon;
}
