// Subpath imports: a package's index would bundle every weight.
import Ionicons from "@expo/vector-icons/Ionicons";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { LeagueSpartan_700Bold } from "@expo-google-fonts/league-spartan/700Bold";

import { fonts } from "./typography";

export const fontSources = {
  [fonts.regular]: Inter_400Regular,
  [fonts.medium]: Inter_500Medium,
  [fonts.semibold]: Inter_600SemiBold,
  [fonts.bold]: Inter_700Bold,
  [fonts.heading]: LeagueSpartan_700Bold,
  ...Ionicons.font,
};
