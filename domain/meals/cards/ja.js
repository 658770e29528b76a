export default {
  headlines: {
    me: '私はセリアック病です。グルテンを食べられません。',
    child: '私の子どもはセリアック病で、グルテンを食べられません。',
    partner: '私の連れはセリアック病で、グルテンを食べられません。',
  },
  avoid: '小麦、小麦粉、大麦、ライ麦、スペルト小麦、通常のオーツ麦は食べられません。ごく少量でも体調を崩します。',
  crossContact:
    '清潔な手、鍋、調理器具で、ほかの料理とは別に調理してください。グルテンを含む食品に使った揚げ油やゆで汁は使わないでください。',
  traps:
    '普通の醤油、めんつゆ、ポン酢、麦味噌、麦茶、麩、天ぷら、パン粉、カレールウ、多くのそばや穀物酢にも小麦や大麦が使われています。',
  trapsInEnglish:
    'Wheat or barley is also in ordinary soy sauce, noodle broth, ponzu, barley miso, barley tea, fu, tempura, panko, curry roux, and most soba and grain vinegar.',
  alsoAvoid: '次のものも入れないでください。',
  foods: {
    lactose: '乳糖',
    milk: '牛乳とすべての乳製品',
    egg: '卵',
    nuts: 'ナッツ類',
    peanuts: '落花生（ピーナッツ）とピーナッツ油',
    soy: '大豆',
    sesame: 'ごまとごま油',
    fish: '魚、魚のだし、魚醤',
    shellfish: 'えび・かになどの甲殻類、貝類、いか、たこ',
    meat: '肉、鶏肉、肉のだし',
    pork: '豚肉とラード',
  },
  questions: [
    'グルテンを含まない料理は、別の場所で調理していますか。',
    'グルテンを含まない料理専用のフライヤーはありますか。',
    'グルテンを含まない麺やパスタは、別のお湯でゆでていますか。',
  ],
  ask: 'このように調理できる料理はありますか。分からない場合は、遠慮なくお知らせください。ありがとうございます。',
};
