export default {
  headlines: {
    me: 'Çölyak hastasıyım. Gluten tüketemem.',
    child: 'Çocuğum çölyak hastası. Gluten tüketemez.',
    partner: 'Yanımdaki kişi çölyak hastası. Gluten tüketemez.',
  },
  avoid:
    'Yemekte buğday, buğday unu, arpa, çavdar, kavuzlu buğday veya normal yulaf bulunmamalıdır. Tek bir kırıntı bile hasta eder.',
  crossContact:
    'Lütfen bu yemeği temiz eller, tavalar ve mutfak gereçleriyle ayrı hazırlayın. Glutenli yiyeceklerin piştiği yağı veya suyu kullanmayın.',
  traps:
    'Bulgur, şehriyeli pilav, irmik, yufka, lavaş, tarhana, unla koyulaştırılmış çorbalar, ekmekli köfte, çiğ köfte, bira ve soya sosunda da gluten vardır.',
  trapsInEnglish:
    'Gluten is also in bulgur, rice with vermicelli, semolina, yufka, lavash, tarhana, soups thickened with flour, köfte made with bread, çiğ köfte, beer and soy sauce.',
  alsoAvoid: 'Lütfen şunları da kullanmayın:',
  foods: {
    lactose: 'laktoz',
    milk: 'süt ve tüm süt ürünleri',
    egg: 'yumurta',
    nuts: 'sert kabuklu yemişler (ceviz, fındık, Antep fıstığı vb.)',
    peanuts: 'yer fıstığı ve yağı',
    soy: 'soya',
    sesame: 'susam, susam yağı ve tahin',
    fish: 'balık, balık suyu ve balık sosu',
    shellfish: 'kabuklu deniz ürünleri ve yumuşakçalar',
    meat: 'et, tavuk ve et suyu',
    pork: 'domuz eti ve domuz yağı',
  },
  questions: [
    'Glutensiz yemekleri ayrı bir alanda mı hazırlıyorsunuz?',
    'Glutensiz yiyecekler için ayrı bir fritözünüz var mı?',
    'Glutensiz makarnayı ayrı suda mı haşlıyorsunuz?',
  ],
  ask: 'Hangi yemekleri bu şekilde hazırlayabilirsiniz? Emin değilseniz lütfen söyleyin. Teşekkür ederim!',
};
