export const home = {
  welcome: "Bienvenue",
  greeting: "Bonjour, {{name}}",
  station: "Bureau {{number}}",
  shiftFrom: "{{role}} dès {{time}}",
  shiftUntil: "{{role}} jusqu’à {{time}}",
} as const;
