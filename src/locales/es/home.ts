export const home = {
  welcome: "Hola",
  greeting: "Hola, {{name}}",
  station: "Mesa {{number}}",
  shiftFrom: "{{role}} desde {{time}}",
  shiftUntil: "{{role}} hasta {{time}}",
} as const;
