/** Invented people and places, for the templates' example answers. */
const CITIES = {
  AZ: ['Phoenix', '85004'],
  CA: ['Oakland', '94612'],
  FL: ['Orlando', '32801'],
  IL: ['Chicago', '60602'],
  NY: ['Brooklyn', '11201'],
  OH: ['Columbus', '43215'],
  TX: ['Houston', '77002'],
};

export type ExampleState = keyof typeof CITIES;

export const exampleAddress = (whose: string, street: string, state: ExampleState) => ({
  [`${whose}Street`]: street,
  [`${whose}City`]: CITIES[state][0],
  [`${whose}State`]: state,
  [`${whose}Zip`]: CITIES[state][1],
});

export const examplePerson = (state: ExampleState) => ({
  yourName: 'Jordan Reyes',
  ...exampleAddress('your', '418 Alder Street, Apt. 2', state),
  yourPhone: '(555) 010-0142',
  yourEmail: 'jordan.reyes@example.com',
});
