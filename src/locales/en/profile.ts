export const profile = {
  title: "Profile",
  observerCode: "Observer code",
  settings: "Settings",
  version: "Pollpost {{version}}",
  permissions: {
    title: "Permissions",
    subtitle: "What SOS needs to work",
    missing_one: "{{count}} missing",
    missing_other: "{{count}} missing",
  },
  language: {
    title: "Language",
    message: "Forms, lessons and messages stay in the language they were written in.",
    followPhone: "Same as this phone",
  },
  signOut: {
    action: "Sign out",
    title: "Sign out?",
    message:
      "SOS does not work while you are signed out. To sign in again, you need internet and your password.",
    confirm: "Yes, sign out",
  },
  blocked: {
    title: "You cannot sign out yet",
    message: "Finish these first, so that nothing is lost.",
    alarm: "Your alarm is running",
    alarmAdvice: "Stop it once you are safe",
    drafts_one: "{{count}} draft",
    drafts_other: "{{count}} drafts",
    draftsAdvice: "Open Reports to finish and send",
    waiting: "Waiting to be sent",
    waitingOffline: "Will send when online",
    refused: "Not accepted. Retry, or tell your coordinator.",
    sendNow: "Try to send now",
  },
  stopTrying: {
    action: "Stop trying",
    title: "Stop trying to send?",
    message:
      "Your organisation will not receive this. It stays on this phone, and no longer keeps you from signing out.",
  },
  work: {
    reports_one: "{{count}} report",
    reports_other: "{{count}} reports",
    photos_one: "{{count}} photo",
    photos_other: "{{count}} photos",
    training: "Your training progress",
    messages: "Which messages you have read",
    package: "Your package confirmation",
    safety: "Updates for the security team",
  },
} as const;
