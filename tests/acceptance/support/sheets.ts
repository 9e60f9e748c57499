import { screen } from "@testing-library/react-native";
import { Modal } from "react-native";

export function queryOpenSheet() {
  return screen.UNSAFE_queryAllByType(Modal).find(({ props }) => props.visible) ?? null;
}
