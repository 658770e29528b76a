export default {
  headlines: {
    me: 'Minulla on keliakia. En voi syödä gluteenia.',
    child: 'Lapsellani on keliakia. Hän ei voi syödä gluteenia.',
    partner: 'Kumppanillani on keliakia. Hän ei voi syödä gluteenia.',
  },
  avoid:
    'Ruoassa ei saa olla vehnää, vehnäjauhoja, ohraa, ruista, spelttiä eikä tavallista kauraa. Jo yksi muru aiheuttaa oireita.',
  crossContact:
    'Valmistattehan tämän ruoan erikseen, puhtain käsin sekä puhtailla pannuilla ja välineillä. Älkää käyttäkö öljyä tai vettä, jossa on kypsennetty gluteenia sisältävää ruokaa.',
  traps:
    'Gluteenia on myös karjalanpiirakoissa, mämmissä, korppujauhoissa, vehnäjauhoilla suurustetuissa kastikkeissa, oluessa, kotikaljassa ja soijakastikkeessa.',
  trapsInEnglish:
    'Gluten is also in Karelian pies, mämmi, breadcrumbs, sauces thickened with wheat flour, beer, kotikalja and soy sauce.',
  alsoAvoid: 'Jättäkää pois myös nämä:',
  foods: {
    lactose: 'laktoosi',
    milk: 'maito ja kaikki maitotuotteet',
    egg: 'kananmuna',
    nuts: 'pähkinät ja mantelit',
    peanuts: 'maapähkinä ja maapähkinäöljy',
    soy: 'soija',
    sesame: 'seesami ja seesamiöljy',
    fish: 'kala, kalaliemi ja kalakastike',
    shellfish: 'äyriäiset ja nilviäiset',
    meat: 'liha, siipikarja ja lihaliemi',
    pork: 'sianliha ja sianrasva',
  },
  questions: [
    'Valmistatteko gluteenittoman ruoan erillisessä työpisteessä?',
    'Onko teillä erillinen rasvakeitin gluteenittomille ruoille?',
    'Keitättekö gluteenittoman pastan erillisessä vedessä?',
  ],
  ask: 'Mitkä annokset voitte valmistaa näin? Jos ette ole varma, kerrottehan siitä. Kiitos!',
};
