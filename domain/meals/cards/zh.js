export default {
  headlines: {
    me: '我患有乳糜泻，不能吃含麸质的食物。',
    child: '我的孩子患有乳糜泻，不能吃含麸质的食物。',
    partner: '我的伴侣患有乳糜泻，不能吃含麸质的食物。',
  },
  avoid: '食物中不能含有小麦（面粉）、大麦、黑麦、斯佩尔特小麦或普通燕麦。即使只吃到一点点也会生病。',
  crossContact: '请用干净的手、锅和厨具单独制作这份餐。不要使用炸过或煮过含麸质食物的油和水。',
  traps: '酱油（生抽、老抽）、蚝油、海鲜酱、豆瓣酱、陈醋、料酒、面筋、饺子皮、澄粉和许多鸡精也含有麸质。',
  trapsInEnglish:
    'Gluten is also in soy sauce (light and dark), oyster sauce, hoisin, bean paste, black vinegar, cooking wine, seitan, dumpling wrappers, wheat starch and many chicken powders.',
  alsoAvoid: '也请不要放以下食材：',
  foods: {
    lactose: '乳糖',
    milk: '牛奶及所有乳制品',
    egg: '蛋类',
    nuts: '坚果',
    peanuts: '花生和花生油',
    soy: '大豆',
    sesame: '芝麻和芝麻油（香油）',
    fish: '鱼、鱼汤和鱼露',
    shellfish: '虾蟹等甲壳类、贝类和鱿鱼等软体类',
    meat: '肉类、禽肉和肉汤',
    pork: '猪肉和猪油',
  },
  questions: [
    '无麸质的菜是在单独的区域制作的吗？',
    '有专门炸无麸质食物的油锅吗？',
    '米粉等无麸质的粉面是用单独的清水煮的吗？',
  ],
  ask: '哪些菜可以这样做？如果不确定，请告诉我。谢谢！',
};
