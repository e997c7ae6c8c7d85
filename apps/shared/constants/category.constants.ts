import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { faBeerMugEmpty } from '@fortawesome/free-solid-svg-icons/faBeerMugEmpty';
import { faBowlFood } from '@fortawesome/free-solid-svg-icons/faBowlFood';
import { faBreadSlice } from '@fortawesome/free-solid-svg-icons/faBreadSlice';
import { faBurger } from '@fortawesome/free-solid-svg-icons/faBurger';
import { faCarrot } from '@fortawesome/free-solid-svg-icons/faCarrot';
import { faDrumstickBite } from '@fortawesome/free-solid-svg-icons/faDrumstickBite';
import { faEarthAmericas } from '@fortawesome/free-solid-svg-icons/faEarthAmericas';
import { faEgg } from '@fortawesome/free-solid-svg-icons/faEgg';
import { faFire } from '@fortawesome/free-solid-svg-icons/faFire';
import { faFish } from '@fortawesome/free-solid-svg-icons/faFish';
import { faGlassWater } from '@fortawesome/free-solid-svg-icons/faGlassWater';
import { faIceCream } from '@fortawesome/free-solid-svg-icons/faIceCream';
import { faPepperHot } from '@fortawesome/free-solid-svg-icons/faPepperHot';
import { faPizzaSlice } from '@fortawesome/free-solid-svg-icons/faPizzaSlice';
import { faUtensils } from '@fortawesome/free-solid-svg-icons/faUtensils';
import type { Tint } from './theme.constants';

export interface IconStyle {
  icon: IconDefinition;
  tint: Tint;
}

/** Categories come from the organizer, so the first pattern that matches a name gives its look. */
const CATEGORY_STYLES: [RegExp, IconStyle][] = [
  [
    /dessert|sweet|treat|ice cream|candy/i,
    { icon: faIceCream, tint: 'indigo' },
  ],
  [/drink|beverage/i, { icon: faGlassWater, tint: 'blue' }],
  [/beer|wine|cocktail|alcohol/i, { icon: faBeerMugEmpty, tint: 'orange' }],
  [/sandwich|wrap|bake/i, { icon: faBreadSlice, tint: 'orange' }],
  [/grill|burger|dog|sausage/i, { icon: faBurger, tint: 'red' }],
  [/barbe|bbq|meat/i, { icon: faFire, tint: 'red' }],
  [/chicken|poultry|wing/i, { icon: faDrumstickBite, tint: 'orange' }],
  [/seafood|fish/i, { icon: faFish, tint: 'blue' }],
  [/taco|nacho|mex/i, { icon: faPepperHot, tint: 'green' }],
  [/pizza|pasta|italian/i, { icon: faPizzaSlice, tint: 'red' }],
  [/world|international|global/i, { icon: faEarthAmericas, tint: 'green' }],
  [/soup|bowl|chili/i, { icon: faBowlFood, tint: 'indigo' }],
  [/side|snack|veg|salad|fruit/i, { icon: faCarrot, tint: 'green' }],
  [/breakfast/i, { icon: faEgg, tint: 'orange' }],
];

const DEFAULT_CATEGORY_STYLE: IconStyle = { icon: faUtensils, tint: 'gray' };

export function getCategoryStyle(categoryName: string): IconStyle {
  return (
    CATEGORY_STYLES.find(([pattern]) => pattern.test(categoryName))?.[1] ??
    DEFAULT_CATEGORY_STYLE
  );
}
