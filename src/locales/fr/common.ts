export const common = {
  back: "Retour",
  cancel: "Annuler",
  close: "Fermer",
  retry: "Réessayer",
  loading: "Chargement",
  today: "Aujourd’hui",
  yesterday: "Hier",
  moment: { today: "à {{time}}", otherDay: "{{day}} à {{time}}" },
  offline: "Hors ligne. Votre travail est enregistré sur ce téléphone.",
  units: { days: "j", hours: "h", minutes: "min", seconds: "s" },
  shifts: {
    morning: "Service du matin",
    evening: "Service du soir",
    full: "Journée complète",
    count: "Dépouillement",
  },
  loadFailed: {
    title: "Le chargement a échoué",
    message: "Patientez un instant, puis réessayez.",
    offlineTitle: "Vous êtes hors ligne",
    offlineMessage:
      "Connectez-vous une fois pour télécharger ce contenu. Il restera disponible sans internet.",
  },
  camera: {
    torch: "Lampe",
    deniedTitle: "Autorisez la caméra",
    allow: "Autoriser la caméra",
    openSettings: "Ouvrir les réglages",
  },
  tabs: {
    home: "Accueil",
    reports: "Rapports",
    training: "Formation",
    messages: "Messages",
    station: "Bureau",
    unread_one: "{{label}}, {{count}} non lu",
    unread_other: "{{label}}, {{count}} non lus",
  },
  notFound: {
    title: "Cette page n’existe pas",
    message: "Le lien est peut-être ancien. Tout se trouve sur l’accueil.",
    action: "Aller à l’accueil",
  },
  renderError: {
    title: "Un problème est survenu",
    message: "Cet écran n’a pas pu s’afficher. Votre travail enregistré reste sur ce téléphone.",
  },
} as const;
