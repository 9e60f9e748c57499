import "@expo/metro-runtime";
import "./preview/preview.css";

import { registerRootComponent } from "expo";

import { Workbench } from "./preview/panel/Workbench";
import { PreviewApp } from "./preview/PreviewApp";

const MIN_WORKBENCH_WIDTH = 820;

// The workbench loads this same page in a phone-sized frame, where it shows the app alone.
registerRootComponent(window.innerWidth >= MIN_WORKBENCH_WIDTH ? Workbench : PreviewApp);
