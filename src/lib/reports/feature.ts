import type { Feature } from "@/lib/observer/context";

export const reportsFeature: Feature = {};
