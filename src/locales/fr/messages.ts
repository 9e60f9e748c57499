export const messages = {
  title: "Messages",
  subtitle: "De votre organisation",
  detailTitle: "Message",
  offline: "Hors ligne. Il peut manquer des messages récents.",
  unreadCount_one: "{{count, number}} non lu",
  unreadCount_other: "{{count, number}} non lus",
  noneUnread: "Rien de neuf",
  new: "Non lu",
  unread: "non lu",
  read: "lu",
  readAt: "Lu · {{time}}",
  senders: {
    coordinator: "Coordinateur",
    organisation: "Organisation",
  },
  empty: {
    title: "Aucun message",
    message: "Les messages de votre coordinateur et de votre organisation apparaîtront ici.",
  },
  failed: {
    title: "Ce message n’est pas encore arrivé",
    message: "Vérifiez votre réseau et réessayez. Il s’ouvrira dès son arrivée.",
  },
  missing: {
    title: "Ce message est introuvable",
    message: "Il était peut-être destiné à une autre personne qui a utilisé ce téléphone.",
    action: "Voir tous les messages",
  },
} as const;
