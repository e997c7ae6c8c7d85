import type { DEFAULT_CATEGORY_NAMES } from '@boothwalk/shared/domain/draft';

/** Words that suggest a category for an item that has none. */
export const CATEGORY_KEYWORDS: Record<
  (typeof DEFAULT_CATEGORY_NAMES)[number],
  string
> = {
  Sandwiches:
    'sandwich sammie sub hoagie wrap melt panini reuben philly cheesesteak tenderloin blt',
  Grill:
    'burger cheeseburger hamburger slider dog corndog hotdog pup brat bratwurst sausage coney',
  Barbecue: 'bbq barbecue rib brisket pork chop turkey steak',
  Chicken: 'chicken wing tender nugget',
  Seafood:
    'fish catfish walleye salmon shrimp crab lobster oyster clam scallop calamari crawfish',
  Mexican: 'taco nacho burrito quesadilla tamale enchilada fajita haystack',
  Italian:
    'pizza pasta spaghetti lasagna ravioli stromboli calzone mac macaroni',
  'World Flavors':
    'gyro falafel samosa curry kabob eggroll wonton pierogi empanada sushi noodle',
  'Soups & Bowls':
    'soup chili stew gumbo burgoo chowder bowl jambalaya dumpling',
  'Sides & Snacks':
    'fries chip pickle pretzel popcorn corn potato tater tot curd ring nut peanut salad tomato',
  Breakfast: 'breakfast pancake waffle omelet biscuit egg bagel muffin',
  Desserts:
    'dessert cake cheesecake cupcake pie cobbler cookie brownie fudge sundae cream pudding donut candy oreo churro beignet tart strudel custard gelato',
  Drinks:
    'drink beverage lemonade tea coffee latte mocha soda cola coke pepsi sprite water juice cider shake smoothie slushie milk beer ale lager wine cocktail alcohol',
};
