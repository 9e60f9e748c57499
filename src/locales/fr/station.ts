export const station = {
  title: "Mon bureau",
  offline: "Hors ligne. Voici les dernières informations enregistrées.",
  number: "Bureau {{number}}",
  shifts: "Vos services",
  code: {
    title: "Code d’observateur",
    enlarge: "Touchez pour agrandir",
    qr: "Votre code d’observateur en code QR",
  },
  partner: {
    masked: "Votre binôme · •••\u00A0•••\u00A0{{digits}}",
    spoken: "Votre binôme, {{name}}. Numéro se terminant par {{digits}}",
    call: "Appeler {{name}}",
    callFailed: "Ce téléphone n’a pas pu lancer l’appel.",
    noneTitle: "Aucun binôme attribué",
    noneMessage: "Si quelqu’un vous rejoint, son nom apparaîtra ici.",
  },
  schedule: {
    title: "Votre programme",
    noneTitle: "Pas encore de programme",
    noneMessage: "Il apparaîtra ici dès que votre coordinateur l’aura défini.",
    states: {
      past: "passé",
      next: "à suivre",
      later: "plus tard",
    },
  },
  package: {
    title: "Retrait du kit",
    tile: "Votre kit",
    states: {
      pending: "À scanner",
      refused: "À rescanner",
      confirmed: "Confirmé",
    },
    hint: "Visez le code QR de votre kit.",
    refusedHint:
      "Votre dernier scan a été refusé. Voyez avec votre coordinateur, puis scannez à nouveau votre kit.",
    cameraDenied: "Pollpost a besoin de la caméra pour lire le code QR de votre kit.",
    confirmed: "Kit confirmé",
    confirmedNow: "C’est bien votre kit. Apportez-le le jour du scrutin.",
    confirmedEarlier: "Vous l’avez déjà confirmé. Inutile de le scanner à nouveau.",
    scanned: "Scanné",
    delivered: {
      title: "Envoyé",
      message: "Votre organisation a reçu votre confirmation.",
    },
    waiting: {
      title: "Sera envoyé avec le réseau",
      message: "Votre confirmation est enregistrée sur ce téléphone.",
    },
    done: "Terminé",
    scanAgain: "Scanner à nouveau",
    wrongPackage: {
      title: "Ce code n’est pas celui de votre kit",
      message: "Vérifiez que vous avez le bon kit, ou demandez le vôtre à votre coordinateur.",
    },
    saveFailed: {
      title: "Le scan n’a pas été enregistré",
      message: "Libérez de l’espace sur ce téléphone, puis scannez à nouveau.",
    },
    cameraFailed: {
      title: "La caméra ne s’est pas ouverte",
      message: "Fermez les autres applications qui utilisent la caméra, puis réessayez.",
    },
  },
} as const;
