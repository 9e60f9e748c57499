import type { PermissionName, PermissionState } from "@/lib/device/permissions";

const REQUIREMENT_NAMES = ["location", "microphone", "camera", "notifications"] as const;

export type RequirementName = (typeof REQUIREMENT_NAMES)[number];

/** Why a requirement is not met. All but `denied` concern location. */
type RequirementProblem = "denied" | "whileInUse" | "approximate" | "switchedOff";

/** One line of the Permissions check. */
export interface Requirement {
  name: RequirementName;
  /** Null when the requirement is met. */
  problem: RequirementProblem | null;
  /** The system prompt that would fix the problem, or null if only the settings can. */
  prompt: PermissionName | null;
}

export interface DeviceAccess extends PermissionState {
  isLocationEnabled: boolean;
  isBatteryOptimized: boolean;
}

function checkPermission(
  access: DeviceAccess,
  permission: PermissionName,
  problem: RequirementProblem,
): Omit<Requirement, "name"> {
  if (access[permission] === "granted") return { problem: null, prompt: null };
  return { problem, prompt: access[permission] === "missing" ? permission : null };
}

function checkLocation(access: DeviceAccess): Omit<Requirement, "name"> {
  if (access.location !== "granted") return checkPermission(access, "location", "denied");
  if (access.backgroundLocation !== "granted") {
    return checkPermission(access, "backgroundLocation", "whileInUse");
  }
  if (access.isLocationApproximate) return { problem: "approximate", prompt: null };
  return { problem: access.isLocationEnabled ? null : "switchedOff", prompt: null };
}

export function checkRequirement(access: DeviceAccess, name: RequirementName): Requirement {
  const result =
    name === "location" ? checkLocation(access) : checkPermission(access, name, "denied");
  return { name, ...result };
}

export function listRequirements(access: DeviceAccess): Requirement[] {
  return REQUIREMENT_NAMES.map((name) => checkRequirement(access, name));
}

/** SOS uses "while in use" and approximate location, although the check shows them as missing. */
export function canLocate(access: DeviceAccess): boolean {
  return access.location === "granted" && access.isLocationEnabled;
}
