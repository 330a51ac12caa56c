import type { Aisle, ItemSuggestion } from './types';

import { foldText } from '@/lib/text';

/** In the order of a walk through a shop. */
export const AISLE_EMOJIS: Record<Aisle, string> = {
  produce: '🥬',
  bakery: '🥖',
  dairy: '🧀',
  meat: '🍗',
  pantry: '🥫',
  frozen: '🧊',
  snacks: '🍫',
  drinks: '🧃',
  household: '🧻',
  care: '🧴',
  other: '🛒',
};

export const AISLES = Object.keys(AISLE_EMOJIS) as [Aisle, ...Aisle[]];

/** Folded words in English, German, Bosnian and Spanish. An earlier aisle wins: "frozen peas". */
const KEYWORDS: [Aisle, string][] = [
  ['frozen', 'frozen ice pizza fries eis tk pommes smrznuto smrznuti sladoled congelado helado'],
  [
    'drinks',
    'water juice coffee tea beer wine cola lemonade wasser saft apfelsaft orangensaft kaffee tee ' +
      'bier wein voda sok kafa kahva caj pivo vino agua zumo jugo cafe te cerveza',
  ],
  [
    'snacks',
    'chocolate chips crisps cookie biscuit sweets nuts schokolade keks kekse nusse cokolada cips ' +
      'bomboni galleta caramelo',
  ],
  [
    'pantry',
    'rice pasta spaghetti flour sugar salt oil vinegar cereal oats jam honey beans sauce ketchup ' +
      'peanut tuna reis nudeln mehl zucker salz ol olivenol essig musli marmelade honig riza ' +
      'tjestenina brasno secer so ulje sirce dzem med grah ajvar arroz harina azucar sal aceite ' +
      'vinagre miel lenteja salsa atun',
  ],
  [
    'dairy',
    'milk cheese butter yogurt yoghurt cream egg milch kase joghurt sahne quark eier mlijeko sir ' +
      'maslac puter jogurt pavlaka kajmak jaja leche queso mantequilla yogur nata huevo',
  ],
  [
    'bakery',
    'bread roll bagel croissant toast cake baguette brot brotchen kuchen brezel hljeb kruh kifle ' +
      'somun pecivo pan bollo',
  ],
  [
    'meat',
    'chicken beef pork mince ham bacon sausage fish salmon hahnchen fleisch hackfleisch schinken ' +
      'wurst fisch lachs piletina meso cevapi sudzuk riba pollo carne jamon salchicha pescado',
  ],
  [
    'produce',
    'apple banana orange lemon lime grape strawberries berries pear avocado tomato potato onion garlic ' +
      'carrot cucumber pepper lettuce salad spinach broccoli mushroom apfel banane zitrone traube ' +
      'erdbeere birne tomate kartoffel zwiebel knoblauch karotte gurke paprika salat jabuka ' +
      'jabuke limun narandze jagode paradajz krompir luk mrkva krastavac salata kupus manzana ' +
      'platano naranja limon uva fresa pera patata cebolla ajo zanahoria pepino lechuga',
  ],
  [
    'household',
    'detergent sponge foil batteries bin toilet towel waschmittel spulmittel toilettenpapier ' +
      'klopapier batterien deterdzent spuzva toaletni baterije detergente lavavajillas papel pila',
  ],
  [
    'care',
    'shampoo soap toothpaste toothbrush deodorant diaper nappies sunscreen seife zahnpasta ' +
      'duschgel windeln sampon sapun pelene zube champu jabon desodorante panal dientes',
  ],
];

const KEYWORD_SETS = KEYWORDS.map(([aisle, words]) => [aisle, new Set(words.split(' '))] as const);

function guessAisle(foldedName: string): Aisle {
  const words = foldedName
    .split(/[^a-z]+/)
    .flatMap((word) => [word, word.replace(/(s|n)$/, ''), word.replace(/es$/, '')]);
  return KEYWORD_SETS.find(([, set]) => words.some((word) => set.has(word)))?.[0] ?? 'other';
}

/** The aisle that the family last used for this name, or else a guess from its words. */
export function chooseAisle(name: string, suggestions: ReadonlyMap<string, ItemSuggestion>): Aisle {
  const foldedName = foldText(name);
  return suggestions.get(foldedName)?.aisle ?? guessAisle(foldedName);
}
