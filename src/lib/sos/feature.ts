import type { Feature } from "@/lib/observer/context";

export const safetyFeature: Feature = {};
