export default {
  headlines: {
    me: 'Mam celiakię. Nie mogę jeść glutenu.',
    child: 'Moje dziecko ma celiakię i nie może jeść glutenu.',
    partner: 'Osoba, która jest ze mną, ma celiakię i nie może jeść glutenu.',
  },
  avoid:
    'Posiłek nie może zawierać pszenicy, mąki pszennej, jęczmienia, żyta, orkiszu ani zwykłego owsa. Szkodzi nawet okruszek.',
  crossContact:
    'Proszę przygotować ten posiłek osobno, czystymi rękami, używając czystych patelni i przyborów. Proszę nie używać oleju ani wody, w których przygotowywano potrawy z glutenem.',
  traps:
    'Gluten jest też w panierce, zasmażce, żurku, pierogach, kluskach, kaszy jęczmiennej i mannie, piwie, sosie sojowym oraz wielu wędlinach.',
  trapsInEnglish:
    'Gluten is also in breading, roux, żurek, pierogi, kluski dumplings, barley groats, semolina, beer, soy sauce and many sausages and cold cuts.',
  alsoAvoid: 'Proszę wykluczyć także te składniki:',
  foods: {
    lactose: 'laktoza',
    milk: 'mleko i wszystkie produkty mleczne',
    egg: 'jaja',
    nuts: 'orzechy',
    peanuts: 'orzeszki ziemne i olej arachidowy',
    soy: 'soja',
    sesame: 'sezam i olej sezamowy',
    fish: 'ryby, wywar rybny i sos rybny',
    shellfish: 'skorupiaki i mięczaki',
    meat: 'mięso, drób i wywar mięsny',
    pork: 'wieprzowina i smalec',
  },
  questions: [
    'Czy dania bezglutenowe są przygotowywane w osobnym miejscu?',
    'Czy mają Państwo osobną frytownicę do dań bezglutenowych?',
    'Czy makaron bezglutenowy jest gotowany w osobnej wodzie?',
  ],
  ask: 'Które dania mogą Państwo tak przygotować? W razie wątpliwości proszę mi powiedzieć. Dziękuję!',
};
