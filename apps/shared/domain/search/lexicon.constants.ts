function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

/** First parts of compounds that a menu may not hold as words of their own. */
export const COMPOUND_HEADS = createWordSet(`
  butter cheese chest chick coco corn egg foot hazel hot hush lolli meat milk pea pot rib wal
`);

/** Last parts of compounds. */
export const COMPOUND_TAILS = createWordSet(`
  ball berry bread burger cake chop corn cream dog fish fruit kraut loaf loin meal meat melon
  milk mint nut pea pie pop puppy roll sauce shake steak stick wurst
`);

/** Dropped from a query only when it matches nothing with them. */
export const FILLER_WORDS = createWordSet(`
  a an any anything best buy can find food for get good i in is me near of on or please some
  something stuff the to w want where with
`);

/**
 * Correctly spelled foods and other things that visitors ask for. If a menu lacks one,
 * nobody sells it: it is not a misspelling of something else ("beer" is not "beef").
 */
export const KNOWN_WORDS = createWordSet(`
  acai alcohol ale almond anchovy apple apricot arepa artichoke asparagus avocado bacon bagel
  baguette baklava banana bao barley basil bass bean beef beer beet beignet berry biryani biscotti
  biscuit bison bisque blintz boar booze borscht bourbon bran brandy bread brie brioche brisket
  broccoli broth brownie bulgogi bun burger burrito butter cabbage cake calzone candy cannoli caper
  cappuccino caramel carp carrot cashew cauliflower caviar celery cereal ceviche chai champagne chard
  cheese cheesecake cherry chestnut chicken chip chive chop chorizo chowder churro chutney cider clam
  clove cobbler cocktail coconut cod coffee cone congee cookie corn couscous crab cracker cream crepe
  croissant cucumber cupcake curd curry custard dal danish date deer dill dosa duck dumpling eclair
  edamame eel egg eggnog eggplant elk empanada enchilada escargot espresso fajita falafel fennel feta
  fig fish flan focaccia fondue frog fudge garlic gazpacho gelato gin ginger gnocchi goat goose gouda
  goulash granola grape gravy grits guava gum gumbo gyro haddock haggis halibut ham hash herring honey
  horchata hummus jam jambalaya jello jelly jerky juice kale kelp kimchi kiwi kombucha korma lager
  laksa lamb lasagna lassi latke latte leek lemon lentil lettuce licorice lime liquor liver lobster
  lox lychee macaron mackerel malt mango margarita martini matcha mead melon milk mimosa mint miso
  mocha mochi mojito mole moose moussaka mousse muffin mushroom mussel mustard mutton naan nacho
  noodle nougat oat octopus okra olive onion orange oxtail oyster paella paneer panini papaya parfait
  pasta pastrami pastry pate pea peach peanut pear pecan pepper perch pesto pho pickle pie pierogi
  pike pilaf pineapple pistachio pita pizza plantain plum poke polenta pork porridge poutine pretzel
  prune pudding pumpkin punch pupusa quail quesadilla quiche quinoa rabbit radish raisin ramen ravioli
  rhubarb rib rice risotto roti rum rye sage sake salad salami salmon salsa samosa sangria sardine
  sashimi satay sausage scallop schnitzel scone scotch seltzer shake shark shawarma sherbet smoothie
  snail snake snapper soba sole sorbet souffle soup soy spaghetti spam spinach squash steak stew stout
  strudel sundae sushi taco taffy tamale tapas taro tart tea tempeh tempura tequila thai tilapia
  tiramisu toast toffee tofu tomato torta tripe trout truffle tuna turkey turnip udon veal venison
  vodka waffle walleye walnut wasabi water whiskey wine wing wonton wrap yogurt ziti zucchini
  bank bathroom beach bike book cash chair charger cigar coat game hotel parking phone police
  restroom ride shirt shoe soap sock stage table taxi ticket toilet towel weed wifi
  brunch cheap dinner free healthy lunch meal supper
`);

/** Loanwords whose sound English spelling rules do not give, respelled as they are said. */
export const PRONUNCIATIONS: ReadonlyMap<string, string> = new Map(
  Object.entries({
    acai: 'asayee',
    aioli: 'ayoli',
    baguette: 'baget',
    bao: 'bow',
    beignet: 'benyay',
    boudin: 'boodan',
    brioche: 'breeosh',
    brulee: 'broolay',
    bruschetta: 'brusketta',
    cappuccino: 'capuchino',
    caprese: 'caprayzay',
    charcuterie: 'sharcootery',
    chipotle: 'chipotlay',
    ciabatta: 'chabatta',
    croissant: 'crasont',
    elote: 'elotay',
    etouffee: 'aytoofay',
    fettuccine: 'fetucheeny',
    filet: 'filay',
    focaccia: 'fokasha',
    frappe: 'frapay',
    gnocchi: 'nokey',
    gouda: 'gooda',
    guacamole: 'gwakamoly',
    gyro: 'yeero',
    horchata: 'orchata',
    latte: 'lattay',
    meringue: 'merang',
    paella: 'payaya',
    parfait: 'parfay',
    pho: 'fuh',
    prosciutto: 'proshooto',
    quesadilla: 'kaysadeeya',
    quiche: 'keesh',
    quinoa: 'keenwa',
    sorbet: 'sorbay',
    spaetzle: 'shpetzel',
    sriracha: 'siracha',
    tortilla: 'torteeya',
    tzatziki: 'zatzeeky',
  }),
);
