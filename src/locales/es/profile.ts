export const profile = {
  title: "Perfil",
  observerCode: "Código de observador",
  settings: "Ajustes",
  version: "Pollpost {{version}}",
  permissions: {
    title: "Permisos",
    subtitle: "Lo que necesita el SOS",
    missing_one: "{{count}} pendiente",
    missing_other: "{{count}} pendientes",
  },
  language: {
    title: "Idioma",
    message: "Los formularios, lecciones y mensajes siguen en su idioma original.",
    followPhone: "Igual que este teléfono",
  },
  signOut: {
    action: "Cerrar sesión",
    title: "¿Cerrar sesión?",
    message:
      "El SOS no funciona con la sesión cerrada. Para volver necesitas internet y tu contraseña.",
    confirm: "Sí, cerrar sesión",
  },
  blocked: {
    title: "Aún no puedes cerrar sesión",
    message: "Termina esto primero para no perder nada.",
    alarm: "Tu alarma está activa",
    alarmAdvice: "Detenla cuando estés a salvo",
    drafts_one: "{{count}} borrador",
    drafts_other: "{{count}} borradores",
    draftsAdvice: "Abre Informes para terminar y enviar",
    waiting: "Pendiente de envío",
    waitingOffline: "Se enviará al tener conexión",
    refused: "Envío rechazado. Reintenta o avisa a tu coordinador.",
    sendNow: "Intentar enviar ahora",
  },
  stopTrying: {
    action: "Dejar de intentar",
    title: "¿Dejar de intentar el envío?",
    message:
      "Tu organización no lo recibirá. Se queda en este teléfono y ya no impide cerrar sesión.",
  },
  work: {
    reports_one: "{{count}} informe",
    reports_other: "{{count}} informes",
    photos_one: "{{count}} foto",
    photos_other: "{{count}} fotos",
    training: "Tu progreso en la formación",
    messages: "Tus confirmaciones de lectura",
    package: "La confirmación de tu paquete",
    safety: "Datos para el equipo de seguridad",
  },
} as const;
