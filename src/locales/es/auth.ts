export const auth = {
  welcome: "Te damos la bienvenida",
  introduction: "Inicia sesión para ver tu mesa, tu formación y tus informes.",
  login: "Código de observador o correo",
  loginRequired: "Escribe tu código de observador o tu correo",
  password: "Contraseña",
  passwordRequired: "Escribe tu contraseña",
  showPassword: "Mostrar la contraseña",
  hidePassword: "Ocultar la contraseña",
  signIn: "Iniciar sesión",
  signingIn: "Iniciando sesión…",
  forgotPassword: "¿Olvidaste tu contraseña?",
  accountsIssued: "Tu coordinador entrega las cuentas",
  failures: {
    wrongCredentials: {
      title: "Credenciales incorrectas",
      message: "Revisa tu código o correo y tu contraseña, y vuelve a intentarlo.",
    },
    disabled: {
      title: "Cuenta desactivada",
      message: "Pide a tu coordinador que la reactive.",
    },
    offline: {
      title: "Conéctate para iniciar sesión",
      message: "Activa los datos móviles o el wifi y vuelve a intentarlo.",
    },
    tooManyAttempts: {
      title: "Demasiados intentos",
      message: "Espera unos minutos y vuelve a intentarlo.",
    },
    serverError: {
      title: "No ha funcionado",
      message: "Inténtalo en un momento. Si sigue fallando, avisa a tu coordinador.",
    },
    alarmRunning: {
      title: "La alarma de otro observador está activa",
      message: "Solo esa persona puede iniciar sesión en este teléfono hasta que termine.",
    },
  },
  session: {
    expired: {
      title: "Tu sesión ha terminado",
      message:
        "Vuelve a iniciar sesión. Lo que falta por enviar sigue en este teléfono y saldrá entonces.",
    },
    disabled: {
      title: "Cuenta desactivada",
      message:
        "Se cerró tu sesión. Habla con tu coordinador. Lo que falta por enviar sigue en este teléfono.",
    },
  },
  reset: {
    title: "Nueva contraseña",
    introduction: "Te enviaremos por correo un enlace para elegir una contraseña nueva.",
    send: "Enviar el enlace",
    noEmail: "¿Tu cuenta no tiene correo? Tu coordinador puede darte una contraseña nueva.",
    offline: "Conéctate para recibir el enlace",
    sentTitle: "Revisa tu correo",
    sentMessage:
      "Si esta cuenta tiene un correo, el enlace está en camino. Sirve una vez, durante 60 minutos.",
    backToSignIn: "Volver al inicio de sesión",
  },
} as const;
