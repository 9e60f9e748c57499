import { create } from "zustand";

/** Whether the alarm screen has its place for the camera picture in view. */
export const useAlarmPreview = create(() => ({ isShown: false }));
