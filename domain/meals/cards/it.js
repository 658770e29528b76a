export default {
  headlines: {
    me: 'Ho la celiachia. Non posso mangiare glutine.',
    child: 'Mio figlio / mia figlia ha la celiachia e non può mangiare glutine.',
    partner: 'La persona che è con me ha la celiachia e non può mangiare glutine.',
  },
  avoid:
    'Il cibo non deve contenere grano (frumento), farina di grano, orzo, segale, farro né avena comune. Anche una briciola fa stare male.',
  crossContact:
    'Per favore, preparate questo pasto separatamente, con mani, pentole e utensili puliti. Non usate olio o acqua in cui sono stati cotti alimenti con glutine.',
  traps:
    'Il glutine si trova anche in pangrattato, semola, kamut, besciamella, carne infarinata, caffè d’orzo, birra e salsa di soia.',
  trapsInEnglish:
    'Gluten is also in breadcrumbs, semolina, kamut, béchamel, floured meat, barley coffee, beer and soy sauce.',
  alsoAvoid: 'Per favore, evitate anche:',
  foods: {
    lactose: 'lattosio',
    milk: 'latte e tutti i latticini',
    egg: 'uova',
    nuts: 'frutta a guscio',
    peanuts: 'arachidi e olio di arachidi',
    soy: 'soia',
    sesame: 'sesamo e olio di sesamo',
    fish: 'pesce, brodo di pesce e salsa di pesce',
    shellfish: 'crostacei e molluschi',
    meat: 'carne, pollame e brodo di carne',
    pork: 'carne di maiale e strutto',
  },
  questions: [
    'Preparate i piatti senza glutine in un’area separata?',
    'Avete una friggitrice separata per i cibi senza glutine?',
    'Cuocete la pasta senza glutine in acqua separata?',
  ],
  ask: 'Quali piatti potete preparare in questo modo? Se non siete sicuri, per favore ditemelo. Grazie!',
};
