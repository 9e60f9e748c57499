export const station = {
  title: "My station",
  offline: "Offline. Showing your saved details.",
  number: "Station {{number}}",
  shifts: "Your shifts",
  code: {
    title: "Observer code",
    enlarge: "Tap to enlarge",
    qr: "Your observer code as a QR code",
  },
  partner: {
    masked: "Your partner · •••\u00A0•••\u00A0{{digits}}",
    spoken: "Your partner, {{name}}. Phone number ending in {{digits}}",
    call: "Call {{name}}",
    callFailed: "This phone could not start the call.",
    noneTitle: "No partner assigned",
    noneMessage: "If someone joins you, they appear here.",
  },
  schedule: {
    title: "Your schedule",
    noneTitle: "No schedule yet",
    noneMessage: "Your coordinator will add it here.",
    states: {
      past: "earlier",
      next: "up next",
      later: "later",
    },
  },
  package: {
    title: "Package pickup",
    tile: "Your package",
    states: {
      pending: "Scan to confirm",
      refused: "Scan again",
      confirmed: "Confirmed",
    },
    hint: "Scan the QR code on your package.",
    refusedHint:
      "Your last scan was not accepted. Check with your coordinator, then scan your package again.",
    cameraDenied: "Pollpost needs the camera to read the QR code on your package.",
    confirmed: "Package confirmed",
    confirmedNow: "Bring it with you on election day.",
    confirmedEarlier: "You have already confirmed it. There is no need to scan again.",
    scanned: "Scanned",
    delivered: {
      title: "Sent",
      message: "Your organisation has your confirmation.",
    },
    waiting: {
      title: "Will send when online",
      message: "It is saved on this phone.",
    },
    done: "Done",
    scanAgain: "Scan again",
    wrongPackage: {
      title: "This code is not your package",
      message: "Check that you have the right package, or ask your coordinator for yours.",
    },
    saveFailed: {
      title: "Your scan was not saved",
      message: "Free up some space on this phone, then scan again.",
    },
    cameraFailed: {
      title: "The camera did not open",
      message: "Close other apps that use the camera, then try again.",
    },
  },
} as const;
