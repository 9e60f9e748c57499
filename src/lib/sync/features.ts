import { assignmentFeature } from "@/lib/assignment/assignment";
import { messagesFeature } from "@/lib/messages/feature";
import type { Feature } from "@/lib/observer/context";
import { packagesFeature } from "@/lib/packages/feature";
import { reportsFeature } from "@/lib/reports/feature";
import { safetyFeature } from "@/lib/sos/feature";
import { trainingFeature } from "@/lib/training/feature";

export const FEATURES: Feature[] = [
  assignmentFeature,
  safetyFeature,
  reportsFeature,
  messagesFeature,
  trainingFeature,
  packagesFeature,
];
