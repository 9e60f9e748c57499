import { auth } from "./auth";
import { common } from "./common";
import { home } from "./home";
import { messages } from "./messages";
import { permissions } from "./permissions";
import { profile } from "./profile";
import { reports } from "./reports";
import { sos } from "./sos";
import { station } from "./station";
import { training } from "./training";

export const fr = {
  auth,
  common,
  home,
  messages,
  permissions,
  profile,
  reports,
  sos,
  station,
  training,
};
