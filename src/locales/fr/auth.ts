export const auth = {
  welcome: "Bienvenue",
  introduction: "Connectez-vous pour voir votre bureau, votre formation et vos rapports.",
  login: "Code d’observateur ou e-mail",
  loginRequired: "Saisissez votre code d’observateur ou votre e-mail",
  password: "Mot de passe",
  passwordRequired: "Saisissez votre mot de passe",
  showPassword: "Afficher le mot de passe",
  hidePassword: "Masquer le mot de passe",
  signIn: "Se connecter",
  signingIn: "Connexion…",
  forgotPassword: "Mot de passe oublié ?",
  accountsIssued: "Les comptes sont fournis par votre coordinateur",
  failures: {
    wrongCredentials: {
      title: "Identifiants incorrects",
      message: "Vérifiez votre code ou e-mail et votre mot de passe, puis réessayez.",
    },
    disabled: {
      title: "Compte désactivé",
      message: "Demandez à votre coordinateur de le réactiver.",
    },
    offline: {
      title: "Internet est nécessaire pour se connecter",
      message: "Activez les données mobiles ou le Wi-Fi, puis réessayez.",
    },
    tooManyAttempts: {
      title: "Trop de tentatives",
      message: "Attendez quelques minutes, puis réessayez.",
    },
    serverError: {
      title: "Cela n’a pas fonctionné",
      message: "Réessayez dans un instant. Si cela continue, prévenez votre coordinateur.",
    },
    alarmRunning: {
      title: "L’alarme d’un autre observateur est en cours",
      message: "Lui seul peut se connecter sur ce téléphone jusqu’à la fin de l’alarme.",
    },
  },
  session: {
    expired: {
      title: "Votre session a pris fin",
      message:
        "Reconnectez-vous. Ce qui n’est pas encore envoyé reste sur ce téléphone et partira ensuite.",
    },
    disabled: {
      title: "Compte désactivé",
      message:
        "Votre session est fermée. Contactez votre coordinateur. Ce qui n’est pas envoyé reste sur ce téléphone.",
    },
  },
  reset: {
    title: "Nouveau mot de passe",
    introduction: "Nous vous enverrons par e-mail un lien pour choisir un nouveau mot de passe.",
    send: "Envoyer le lien",
    noEmail:
      "Pas d’e-mail sur votre compte ? Votre coordinateur peut vous donner un nouveau mot de passe.",
    offline: "Internet est nécessaire pour recevoir le lien",
    sentTitle: "Consultez vos e-mails",
    sentMessage:
      "Si ce compte a une adresse e-mail, un lien est en route. Il fonctionne une fois, pendant 60 minutes.",
    backToSignIn: "Retour à la connexion",
  },
} as const;
