export default {
  headlines: {
    me: 'Mám celiakii. Nesmím jíst lepek.',
    child: 'Moje dítě má celiakii a nesmí jíst lepek.',
    partner: 'Osoba, která je se mnou, má celiakii a nesmí jíst lepek.',
  },
  avoid:
    'Jídlo nesmí obsahovat pšenici, pšeničnou mouku, ječmen, žito, špaldu ani běžný oves. I drobeček způsobí zdravotní potíže.',
  crossContact:
    'Připravte prosím toto jídlo odděleně, čistýma rukama a s čistými pánvemi a náčiním. Nepoužívejte olej ani vodu, ve kterých se připravovalo jídlo s lepkem.',
  traps:
    'Lepek je také v knedlících, jíšce, strouhance, kroupách, krupici, bramborácích, omáčkách zahuštěných moukou, pivu, sójové omáčce a mnoha uzeninách.',
  trapsInEnglish:
    'Gluten is also in dumplings, roux, breadcrumbs, pearl barley, semolina, potato pancakes, sauces thickened with flour, beer, soy sauce and many sausages.',
  alsoAvoid: 'Vynechte prosím také tyto suroviny:',
  foods: {
    lactose: 'laktóza',
    milk: 'mléko a všechny mléčné výrobky',
    egg: 'vejce',
    nuts: 'ořechy (skořápkové plody)',
    peanuts: 'arašídy a arašídový olej',
    soy: 'sója',
    sesame: 'sezam a sezamový olej',
    fish: 'ryby, rybí vývar a rybí omáčka',
    shellfish: 'korýši a měkkýši',
    meat: 'maso, drůbež a masový vývar',
    pork: 'vepřové maso a sádlo',
  },
  questions: [
    'Připravujete bezlepková jídla na odděleném místě?',
    'Máte samostatnou fritézu na bezlepková jídla?',
    'Vaříte bezlepkové těstoviny zvlášť v čisté vodě?',
  ],
  ask: 'Která jídla můžete takto připravit? Pokud si nejste jistí, řekněte mi to prosím. Děkuji!',
};
