export const home = {
  welcome: "Welcome",
  greeting: "Hi, {{name}}",
  station: "Station {{number}}",
  shiftFrom: "{{role}} from {{time}}",
  shiftUntil: "{{role}} until {{time}}",
} as const;
