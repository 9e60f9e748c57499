import { create } from "zustand";

/** Whether the alarm screen is showing the area reserved for the camera preview. */
export const useAlarmPreview = create(() => ({ isShown: false }));
