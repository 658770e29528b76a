export default {
  headlines: {
    me: '我患有乳糜瀉，不能吃含麩質的食物。',
    child: '我的孩子患有乳糜瀉，不能吃含麩質的食物。',
    partner: '我的伴侶患有乳糜瀉，不能吃含麩質的食物。',
  },
  avoid: '食物中不能含有小麥（麵粉）、大麥、黑麥、斯佩爾特小麥或一般燕麥。即使只吃到一點點也會生病。',
  crossContact: '請用乾淨的手、鍋子和廚具單獨製作這份餐點。不要使用炸過或煮過含麩質食物的油和水。',
  traps: '醬油（豉油）、醬油膏、蠔油、海鮮醬、豆瓣醬、烏醋、紹興酒、麵筋、餃子皮、澄粉和許多雞粉也含有麩質。',
  trapsInEnglish:
    'Gluten is also in soy sauce, thick soy sauce, oyster sauce, hoisin, bean paste, black vinegar, Shaoxing wine, seitan, dumpling wrappers, wheat starch and many chicken powders.',
  alsoAvoid: '也請不要放以下食材：',
  foods: {
    lactose: '乳糖',
    milk: '牛奶及所有乳製品',
    egg: '蛋類',
    nuts: '堅果',
    peanuts: '花生和花生油',
    soy: '大豆（黃豆）',
    sesame: '芝麻和麻油',
    fish: '魚、魚湯和魚露',
    shellfish: '蝦蟹等甲殼類、貝類和魷魚等軟體類',
    meat: '肉類、禽肉和肉湯',
    pork: '豬肉和豬油',
  },
  questions: [
    '無麩質的餐點是在獨立的區域製作的嗎？',
    '有專門炸無麩質食物的油鍋嗎？',
    '米粉等無麩質的粉麵是用另外的清水煮的嗎？',
  ],
  ask: '哪些菜可以這樣做？如果不確定，請告訴我。謝謝！',
};
