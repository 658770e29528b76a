export default {
  headlines: {
    me: 'Ich habe Zöliakie. Ich darf kein Gluten essen.',
    child: 'Mein Kind hat Zöliakie und darf kein Gluten essen.',
    partner: 'Meine Begleitung hat Zöliakie und darf kein Gluten essen.',
  },
  avoid:
    'Das Essen darf weder Weizen noch Weizenmehl, Gerste, Roggen, Dinkel oder herkömmlichen Hafer enthalten. Schon ein Krümel macht krank.',
  crossContact:
    'Bitte bereiten Sie dieses Essen getrennt zu, mit sauberen Händen, Pfannen und Küchengeräten. Verwenden Sie kein Öl und kein Wasser, in dem Glutenhaltiges gegart wurde.',
  traps: 'Gluten steckt auch in Panade, Mehlschwitze, Knödeln, Spätzle, Grünkern, Malz, Bier und Sojasoße.',
  trapsInEnglish: 'Gluten is also in breading, roux, dumplings, spätzle, green spelt, malt, beer and soy sauce.',
  alsoAvoid: 'Bitte außerdem weglassen:',
  foods: {
    lactose: 'Laktose',
    milk: 'Milch und alle Milchprodukte',
    egg: 'Eier',
    nuts: 'Nüsse (Schalenfrüchte)',
    peanuts: 'Erdnüsse und Erdnussöl',
    soy: 'Soja',
    sesame: 'Sesam und Sesamöl',
    fish: 'Fisch, Fischfond und Fischsoße',
    shellfish: 'Krebs- und Weichtiere',
    meat: 'Fleisch, Geflügel und Fleischbrühe',
    pork: 'Schweinefleisch und Schmalz',
  },
  questions: [
    'Bereiten Sie glutenfreie Speisen in einem getrennten Bereich zu?',
    'Haben Sie eine eigene Fritteuse für glutenfreie Speisen?',
    'Kochen Sie glutenfreie Nudeln in separatem Wasser?',
  ],
  ask: 'Welche Gerichte können Sie so zubereiten? Wenn Sie unsicher sind, sagen Sie es mir bitte. Vielen Dank!',
};
