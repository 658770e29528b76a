// Machine-translated from the English. Every language has the same paragraphs; `traps` names local dishes,
// so each language carries its own English for it.

export const ENGLISH = {
  name: 'English',
  headline: 'I have celiac disease. I cannot eat gluten.',
  avoid: 'I must avoid wheat, barley, rye, spelt and ordinary oats. Even a crumb makes me ill.',
  crossContact:
    'Please prepare my food separately, with clean hands, pans and utensils. Do not use oil or water in which food with gluten was cooked.',
  traps: 'Gluten is also in soy sauce, malt vinegar, beer, batter, gravy and many stock cubes and sausages.',
  ask: 'Which dishes can you prepare this way? If you are not sure, please tell me. Thank you!',
};

export const TRANSLATIONS = {
  it: {
    name: 'Italian',
    headline: 'Ho la celiachia. Non posso mangiare glutine.',
    avoid: 'Devo evitare frumento, orzo, segale, farro e avena comune. Anche una briciola mi fa stare male.',
    crossContact:
      'Per favore, preparate il mio cibo separatamente, con mani, pentole e utensili puliti. Non usate olio o acqua in cui sono stati cotti alimenti con glutine.',
    traps:
      'Il glutine si trova anche in pangrattato, semola, besciamella, carne infarinata, caffè d’orzo, birra e salsa di soia.',
    trapsInEnglish:
      'Gluten is also in breadcrumbs, semolina, béchamel, floured meat, barley coffee, beer and soy sauce.',
    ask: 'Quali piatti potete preparare in questo modo? Se non siete sicuri, per favore ditemelo. Grazie!',
  },
  fr: {
    name: 'French',
    headline: 'J’ai la maladie cœliaque. Je ne peux pas manger de gluten.',
    avoid:
      'Je dois éviter le blé, l’orge, le seigle, l’épeautre et l’avoine ordinaire. Même une miette me rend malade.',
    crossContact:
      'Merci de préparer mon repas à part, avec des mains, des poêles et des ustensiles propres. N’utilisez pas d’huile ni d’eau ayant servi à cuire des aliments contenant du gluten.',
    traps:
      'Il y a aussi du gluten dans les sauces liées à la farine, la chapelure, le poisson fariné, la bière, la sauce soja et certaines galettes de sarrasin.',
    trapsInEnglish:
      'Gluten is also in sauces thickened with flour, breadcrumbs, floured fish, beer, soy sauce and some buckwheat galettes.',
    ask: 'Quels plats pouvez-vous préparer ainsi ? En cas de doute, dites-le-moi, s’il vous plaît. Merci !',
  },
  es: {
    name: 'Spanish',
    headline: 'Tengo enfermedad celíaca. No puedo comer gluten.',
    avoid: 'Debo evitar el trigo, la cebada, el centeno, la espelta y la avena común. Incluso una miga me hace daño.',
    crossContact:
      'Por favor, preparen mi comida por separado, con las manos, las sartenes y los utensilios limpios. No usen aceite ni agua donde se hayan cocinado alimentos con gluten.',
    traps:
      'También hay gluten en los rebozados, las croquetas, el gazpacho con pan, la cerveza, la salsa de soja y algunos embutidos, moles y caldos en cubitos.',
    trapsInEnglish:
      'Gluten is also in batter, croquettes, gazpacho made with bread, beer, soy sauce and some sausages, mole sauces and stock cubes.',
    ask: '¿Qué platos pueden preparar así? Si tienen alguna duda, díganmelo, por favor. ¡Gracias!',
  },
  pt: {
    name: 'Portuguese',
    headline: 'Tenho doença celíaca. Não posso comer glúten.',
    avoid: 'Tenho de evitar trigo, cevada, centeio, espelta e aveia comum. Até uma migalha me faz mal.',
    crossContact:
      'Por favor, preparem a minha comida separadamente, com mãos, panelas e utensílios limpos. Não usem óleo nem água onde tenham sido preparados alimentos com glúten.',
    traps:
      'Também há glúten em alheira, farinheira, açorda, migas, pão ralado (farinha de rosca), cerveja e molho de soja.',
    trapsInEnglish:
      'Gluten is also in alheira and farinheira sausages, açorda, migas, breadcrumbs, beer and soy sauce.',
    ask: 'Que pratos podem preparar assim? Se não tiverem certeza, por favor, digam-me. Agradeço muito!',
  },
  de: {
    name: 'German',
    headline: 'Ich habe Zöliakie. Ich darf kein Gluten essen.',
    avoid: 'Ich muss Weizen, Gerste, Roggen, Dinkel und herkömmlichen Hafer meiden. Schon ein Krümel macht mich krank.',
    crossContact:
      'Bitte bereiten Sie mein Essen getrennt zu, mit sauberen Händen, Pfannen und Küchengeräten. Verwenden Sie kein Öl und kein Wasser, in dem Glutenhaltiges gegart wurde.',
    traps: 'Gluten steckt auch in Panade, Mehlschwitze, Knödeln, Spätzle, Grünkern, Malz, Bier und Sojasoße.',
    trapsInEnglish: 'Gluten is also in breading, roux, dumplings, spätzle, green spelt, malt, beer and soy sauce.',
    ask: 'Welche Gerichte können Sie so zubereiten? Wenn Sie unsicher sind, sagen Sie es mir bitte. Vielen Dank!',
  },
  nl: {
    name: 'Dutch',
    headline: 'Ik heb coeliakie. Ik mag geen gluten eten.',
    avoid: 'Ik moet tarwe, gerst, rogge, spelt en gewone haver vermijden. Zelfs van een kruimel word ik ziek.',
    crossContact:
      'Wilt u mijn eten apart bereiden, met schone handen, schone pannen en schoon keukengerei? Gebruik geen olie of water waarin eten met gluten is bereid.',
    traps: 'Gluten zitten ook in paneermeel, kroketten, bitterballen, gebonden sauzen, bier, ketjap en sojasaus.',
    trapsInEnglish:
      'Gluten is also in breadcrumbs, croquettes, bitterballen, thickened sauces, beer, ketjap and soy sauce.',
    ask: 'Welke gerechten kunt u zo bereiden? Zeg het alstublieft als u twijfelt. Dank u wel!',
  },
  fi: {
    name: 'Finnish',
    headline: 'Minulla on keliakia. En voi syödä gluteenia.',
    avoid:
      'Minun on vältettävä vehnää, ohraa, ruista, spelttiä ja tavallista kauraa. Jo yksi muru saa minut sairaaksi.',
    crossContact:
      'Valmistattehan ruokani erikseen, puhtain käsin sekä puhtailla pannuilla ja välineillä. Älkää käyttäkö öljyä tai vettä, jossa on kypsennetty gluteenia sisältävää ruokaa.',
    traps:
      'Gluteenia on myös karjalanpiirakoissa, mämmissä, korppujauhoissa, vehnäjauhoilla suurustetuissa kastikkeissa, oluessa, kotikaljassa ja soijakastikkeessa.',
    trapsInEnglish:
      'Gluten is also in Karelian pies, mämmi, breadcrumbs, sauces thickened with wheat flour, beer, kotikalja and soy sauce.',
    ask: 'Mitkä annokset voitte valmistaa näin? Jos ette ole varma, kerrottehan siitä. Kiitos!',
  },
  el: {
    name: 'Greek',
    headline: 'Έχω κοιλιοκάκη. Δεν μπορώ να φάω γλουτένη.',
    avoid:
      'Πρέπει να αποφεύγω το σιτάρι, το κριθάρι, τη σίκαλη, το ντίνκελ και την κοινή βρώμη. Ακόμη και ένα ψίχουλο με αρρωσταίνει.',
    crossContact:
      'Παρακαλώ, ετοιμάστε το φαγητό μου ξεχωριστά, με καθαρά χέρια, τηγάνια και σκεύη. Μη χρησιμοποιήσετε λάδι ή νερό όπου έχουν μαγειρευτεί τρόφιμα με γλουτένη.',
    traps:
      'Γλουτένη υπάρχει επίσης στο φύλλο, την πίτα, το κριθαράκι, τον τραχανά, τα παξιμάδια, την μπεσαμέλ, τους κεφτέδες, την ταραμοσαλάτα και το αλευρωμένο σαγανάκι.',
    trapsInEnglish:
      'Gluten is also in filo, pita, orzo, trahana, rusks, béchamel, meatballs, taramasalata and floured saganaki.',
    ask: 'Ποια πιάτα μπορείτε να ετοιμάσετε έτσι; Αν δεν είστε σίγουροι, παρακαλώ πείτε το μου. Ευχαριστώ!',
  },
  ar: {
    name: 'Arabic',
    rightToLeft: true,
    headline: 'لديّ مرض السيلياك (حساسية القمح). لا أستطيع تناول الغلوتين.',
    avoid: 'يجب أن أتجنب القمح بجميع أنواعه والشعير والجاودار والشوفان العادي. حتى الفتات الصغير يسبب لي المرض.',
    crossContact:
      'أرجو تحضير طعامي بشكل منفصل، بأيدٍ وأوانٍ وأدوات نظيفة. لا تستخدموا زيتًا أو ماءً طُهي فيه طعام يحتوي على الغلوتين.',
    traps: 'يوجد الغلوتين أيضًا في الخبز والبرغل والكسكس والفريكة والسميد والشعيرية في الأرز والكبة وبعض أنواع الفلافل.',
    trapsInEnglish:
      'Gluten is also in bread, bulgur, couscous, freekeh, semolina, vermicelli in rice, kibbeh and some falafel.',
    ask: 'ما الأطباق التي يمكنكم تحضيرها بهذه الطريقة؟ إذا لم تكونوا متأكدين، أرجو إخباري. شكرًا لكم!',
  },
  ja: {
    name: 'Japanese',
    headline: '私はセリアック病です。グルテンを食べられません。',
    avoid: '小麦、大麦、ライ麦、スペルト小麦、通常のオーツ麦は食べられません。ごく少量でも体調を崩します。',
    crossContact:
      '清潔な手、鍋、調理器具で、ほかの料理とは別に調理してください。グルテンを含む食品に使った揚げ油やゆで汁は使わないでください。',
    traps:
      '普通の醤油、めんつゆ、ポン酢、麦味噌、麦茶、麩、天ぷら、パン粉、カレールウ、多くのそばや穀物酢にも小麦や大麦が使われています。',
    trapsInEnglish:
      'Wheat or barley is also in ordinary soy sauce, noodle broth, ponzu, barley miso, barley tea, fu, tempura, panko, curry roux, and most soba and grain vinegar.',
    ask: 'このように調理できる料理はありますか。分からない場合は、遠慮なくお知らせください。ありがとうございます。',
  },
};
