import type { Feature } from "@/lib/observer/context";

export const trainingFeature: Feature = {};
