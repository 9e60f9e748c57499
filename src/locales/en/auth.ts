export const auth = {
  welcome: "Welcome, observer",
  introduction: "Sign in to see your station, your training and your reports.",
  login: "Observer code or e-mail",
  loginRequired: "Enter your observer code or e-mail",
  password: "Password",
  passwordRequired: "Enter your password",
  showPassword: "Show password",
  hidePassword: "Hide password",
  signIn: "Sign in",
  signingIn: "Signing in…",
  forgotPassword: "Forgot your password?",
  accountsIssued: "Accounts are issued by your coordinator",
  failures: {
    wrongCredentials: {
      title: "Wrong credentials",
      message: "Check your code or e-mail and your password, then try again.",
    },
    disabled: {
      title: "Account disabled",
      message: "Ask your coordinator to turn it back on.",
    },
    offline: {
      title: "Connect to sign in",
      message: "Turn on mobile data or Wi-Fi, then try again.",
    },
    tooManyAttempts: {
      title: "Too many attempts",
      message: "Wait a few minutes, then try again.",
    },
    serverError: {
      title: "That did not work",
      message: "Try again in a moment. If it keeps failing, tell your coordinator.",
    },
    alarmRunning: {
      title: "Another observer’s alarm is running",
      message: "Only they can sign in on this phone until it ends.",
    },
  },
  session: {
    expired: {
      title: "Your session ended",
      message: "Sign in again. Anything not yet sent is safe on this phone until you do.",
    },
    disabled: {
      title: "Account disabled",
      message:
        "You were signed out. Ask your coordinator. Anything not yet sent stays on this phone.",
    },
  },
  reset: {
    title: "Reset your password",
    introduction: "We will e-mail you a link to choose a new password.",
    send: "Send the link",
    noEmail: "No e-mail on your account? Your coordinator can give you a new password.",
    offline: "Connect to get the link",
    sentTitle: "Check your e-mail",
    sentMessage:
      "If this account has an e-mail address, a link is on its way. It works once, for 60 minutes.",
    backToSignIn: "Back to sign-in",
  },
} as const;
