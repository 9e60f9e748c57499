export const profile = {
  title: "Profil",
  observerCode: "Code d’observateur",
  settings: "Réglages",
  version: "Pollpost {{version}}",
  permissions: {
    title: "Autorisations",
    subtitle: "Ce dont le SOS a besoin",
    missing_one: "{{count}} manquante",
    missing_other: "{{count}} manquantes",
  },
  language: {
    title: "Langue",
    message: "Les formulaires, leçons et messages restent dans leur langue d’origine.",
    followPhone: "Comme ce téléphone",
  },
  signOut: {
    action: "Se déconnecter",
    title: "Se déconnecter ?",
    message:
      "Le SOS ne fonctionne plus après la déconnexion. Pour revenir, il vous faudra internet et votre mot de passe.",
    confirm: "Oui, me déconnecter",
  },
  blocked: {
    title: "Déconnexion bloquée",
    message: "Terminez d’abord ceci, pour ne rien perdre.",
    alarm: "Votre alarme est en cours",
    alarmAdvice: "Arrêtez-la une fois en sécurité",
    drafts_one: "{{count}} brouillon",
    drafts_other: "{{count}} brouillons",
    draftsAdvice: "Ouvrez Rapports pour terminer et envoyer",
    waiting: "En attente d’envoi",
    waitingOffline: "Envoi dès le retour du réseau",
    refused: "Envoi refusé. Réessayez ou prévenez votre coordinateur.",
    sendNow: "Essayer d’envoyer",
  },
  stopTrying: {
    action: "Ne plus essayer",
    title: "Ne plus essayer d’envoyer ?",
    message:
      "Votre organisation ne le recevra pas. Il reste sur ce téléphone et n’empêche plus la déconnexion.",
  },
  work: {
    reports_one: "{{count}} rapport",
    reports_other: "{{count}} rapports",
    photos_one: "{{count}} photo",
    photos_other: "{{count}} photos",
    training: "Votre progression en formation",
    messages: "Vos accusés de lecture",
    package: "La confirmation de votre kit",
    safety: "Données pour l’équipe de sécurité",
  },
} as const;
