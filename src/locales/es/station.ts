export const station = {
  title: "Mi mesa",
  offline: "Sin conexión. Estos son los últimos datos guardados.",
  number: "Mesa {{number}}",
  shifts: "Tus turnos",
  code: {
    title: "Código de observador",
    enlarge: "Toca para ampliar",
    qr: "Tu código de observador en código QR",
  },
  partner: {
    masked: "Tu compañero · •••\u00A0•••\u00A0{{digits}}",
    spoken: "Tu compañero, {{name}}. Teléfono terminado en {{digits}}",
    call: "Llamar a {{name}}",
    callFailed: "Este teléfono no pudo iniciar la llamada.",
    noneTitle: "Sin compañero asignado",
    noneMessage: "Si alguien se une a ti, aparecerá aquí.",
  },
  schedule: {
    title: "Tu horario",
    noneTitle: "Aún no hay horario",
    noneMessage: "Aparecerá aquí cuando tu coordinador lo defina.",
    states: {
      past: "pasado",
      next: "a continuación",
      later: "más tarde",
    },
  },
  package: {
    title: "Recogida del paquete",
    tile: "Tu paquete",
    states: {
      pending: "Por escanear",
      refused: "Escanear de nuevo",
      confirmed: "Confirmado",
    },
    hint: "Apunta la cámara al código QR de tu paquete.",
    refusedHint:
      "No se aceptó tu último escaneo. Consulta a tu coordinador y vuelve a escanear tu paquete.",
    cameraDenied: "Pollpost necesita la cámara para leer el código QR de tu paquete.",
    confirmed: "Paquete confirmado",
    confirmedNow: "Este es tu paquete. Llévalo el día de la elección.",
    confirmedEarlier: "Ya lo has confirmado. No hace falta escanearlo de nuevo.",
    scanned: "Escaneado",
    delivered: {
      title: "Enviado",
      message: "Tu organización tiene tu confirmación.",
    },
    waiting: {
      title: "Se enviará con conexión",
      message: "Tu confirmación está guardada en este teléfono.",
    },
    done: "Listo",
    scanAgain: "Escanear de nuevo",
    wrongPackage: {
      title: "Este código no es de tu paquete",
      message: "Comprueba que tienes el paquete correcto o pide el tuyo a tu coordinador.",
    },
    saveFailed: {
      title: "No se guardó el escaneo",
      message: "Libera espacio en este teléfono y vuelve a escanear.",
    },
    cameraFailed: {
      title: "La cámara no se abrió",
      message: "Cierra otras aplicaciones que usen la cámara y reinténtalo.",
    },
  },
} as const;
