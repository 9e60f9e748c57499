export const messages = {
  title: "Mensajes",
  subtitle: "De tu organización",
  detailTitle: "Mensaje",
  offline: "Sin conexión. Puede haber mensajes nuevos.",
  unreadCount_one: "{{count, number}} sin leer",
  unreadCount_other: "{{count, number}} sin leer",
  noneUnread: "Nada nuevo",
  new: "Nuevo",
  unread: "sin leer",
  read: "leído",
  readAt: "Leído · {{time}}",
  senders: {
    coordinator: "Coordinador",
    organisation: "Organización",
  },
  empty: {
    title: "Aún no hay mensajes",
    message: "Cuando tu coordinador o tu organización te escriban, lo verás aquí.",
  },
  failed: {
    title: "Este mensaje aún no ha llegado",
    message: "Comprueba tu señal y reinténtalo. Se abrirá en cuanto llegue.",
  },
  missing: {
    title: "No encontramos este mensaje",
    message: "Puede que fuera para otra persona que usó este teléfono.",
    action: "Ver todos los mensajes",
  },
} as const;
