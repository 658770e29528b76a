export default {
  headlines: {
    me: '저는 셀리악병이 있어서 글루텐을 먹을 수 없습니다.',
    child: '제 아이는 셀리악병이 있어서 글루텐을 먹을 수 없습니다.',
    partner: '제 일행은 셀리악병이 있어서 글루텐을 먹을 수 없습니다.',
  },
  avoid: '음식에 밀(밀가루), 보리, 호밀, 스펠트밀, 일반 귀리가 들어가면 안 됩니다. 아주 조금만 먹어도 몸이 아픕니다.',
  crossContact:
    '깨끗한 손과 팬, 조리 도구로 따로 조리해 주세요. 글루텐이 든 음식을 조리한 기름이나 물은 사용하지 말아 주세요.',
  traps:
    '간장, 고추장, 된장, 쌈장, 부침가루, 튀김가루, 어묵, 밀떡, 보리밥, 보리차, 엿기름과 대부분의 냉면에도 글루텐이 들어 있습니다.',
  trapsInEnglish:
    'Gluten is also in soy sauce, gochujang, doenjang, ssamjang, pancake and frying mixes, fish cake, wheat tteok, rice with barley, barley tea, malt and most naengmyeon.',
  alsoAvoid: '다음 재료도 빼 주세요.',
  foods: {
    lactose: '유당',
    milk: '우유와 모든 유제품',
    egg: '달걀',
    nuts: '견과류',
    peanuts: '땅콩과 땅콩기름',
    soy: '콩(대두)',
    sesame: '참깨와 참기름',
    fish: '생선, 생선 육수, 액젓',
    shellfish: '갑각류, 조개류, 오징어 등 연체류, 새우젓',
    meat: '고기, 닭고기, 고기 육수',
    pork: '돼지고기와 돼지기름',
  },
  questions: [
    '글루텐이 없는 음식은 별도의 공간에서 조리하시나요?',
    '글루텐이 없는 음식 전용 튀김기가 있나요?',
    '글루텐이 없는 면은 다른 물에 따로 삶으시나요?',
  ],
  ask: '이렇게 조리할 수 있는 메뉴는 무엇인가요? 확실하지 않으면 말씀해 주세요. 감사합니다!',
};
