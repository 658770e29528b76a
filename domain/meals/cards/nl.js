export default {
  headlines: {
    me: 'Ik heb coeliakie. Ik mag geen gluten eten.',
    child: 'Mijn kind heeft coeliakie en mag geen gluten eten.',
    partner: 'Mijn partner heeft coeliakie en mag geen gluten eten.',
  },
  avoid:
    'Het eten mag geen tarwe, tarwebloem, gerst, rogge, spelt of gewone haver bevatten. Zelfs een kruimel maakt al ziek.',
  crossContact:
    'Wilt u dit eten apart bereiden, met schone handen, schone pannen en schoon keukengerei? Gebruik geen olie of water waarin eten met gluten is bereid.',
  traps: 'Gluten zitten ook in paneermeel, kroketten, bitterballen, gebonden sauzen, bier, ketjap en sojasaus.',
  trapsInEnglish:
    'Gluten is also in breadcrumbs, croquettes, bitterballen, thickened sauces, beer, ketjap and soy sauce.',
  alsoAvoid: 'Graag ook weglaten:',
  foods: {
    lactose: 'lactose',
    milk: 'melk en alle zuivel',
    egg: 'eieren',
    nuts: 'noten',
    peanuts: 'pinda’s en arachideolie',
    soy: 'soja',
    sesame: 'sesam en sesamolie',
    fish: 'vis, visbouillon en vissaus',
    shellfish: 'schaal- en weekdieren',
    meat: 'vlees, gevogelte en vleesbouillon',
    pork: 'varkensvlees en reuzel',
  },
  questions: [
    'Bereidt u glutenvrij eten op een aparte werkplek?',
    'Heeft u een aparte frituur voor glutenvrij eten?',
    'Kookt u glutenvrije pasta in apart water?',
  ],
  ask: 'Welke gerechten kunt u zo bereiden? Zeg het alstublieft als u twijfelt. Dank u wel!',
};
