/** Words for a cuisine or a trade, as in shop names, OpenStreetMap's tags and Korean licences. Model-labelled. */
export const CUISINE_WORDS = {
  korean: ['korean, coreano, coreana', '한식, 한국음식, 한국요리, 탕류, 찌개, 전골, 밥상, 밥집, 기사식당'],
  japanese: ['japanese, japonés, japonesa, teppanyaki', '일식, 일본식, 일본음식, 일본요리'],
  chinese: [
    'chinese, cantonese, sichuan, taiwanese, comida china, chino',
    '중식, 중국식, 중국집, 중국요리, 중화요리, 반점',
  ],
  asian: [
    'asian, thai, vietnamese, indian, nepalese, pakistani, indonesian, malaysian, filipino, noodle, wok',
    'turkish, lebanese, arab, persian, afghan, armenian, middle eastern, asiática, armenio, armenia, árabe',
    '아시안, 아시아음식, 동남아, 베트남, 태국, 인도음식, 인도요리, 네팔, 터키',
  ],
  grill: [
    'grill, bbq, steak house, argentinian, brazilian, parrillada, parrilla, parrillero, brasas, churrascaria',
    '고기구이, 고깃집, 고기집, 식육, 숯불, 정육식당, 생고기, 화로구이, 구이',
  ],
  chicken: ['chicken, pollería', '치킨, 통닭, 닭요리'],
  seafood: ['seafood, sea food, fish, pescado, marisco, marisquería', '해산물, 해물, 수산, 횟집, 복어취급'],
  western: [
    'western, european, italian, french, spanish, basque, german, greek, mediterranean, danish, nordic, portuguese',
    'american, mexican, tex mex, peruvian, venezuelan, uruguayan, bistro, brasserie, trattoria, ristorante, osteria',
    'italiano, italiana, francesa, española, mexicano, mexicana, peruano, peruana, minutas',
    '양식, 패밀리레스토랑, 패밀리레스트랑, 이탈리안, 이태리, 프렌치, 멕시칸, 비스트로',
  ],
  pizza: ['pizza, pizzería', '피자'],
  burgers: ['burger, mcdonalds', '버거, 패스트푸드, 맥도날드, 롯데리아'],
  snacks: ['snack, street food, fast food, comida rápida, rotisería', '분식, 간식, 스낵'],
  veggie: ['veggie, vegan, vegetarian, vegano, vegana, vegetariano, vegetariana', '채식, 비건'],
  cafe: ['cafe, caffe, coffee shop, cafetería', '카페, 까페, 커피숍, 커피전문점, 다방, 전통찻집'],
  bakery: ['bakery, boulangerie, patisserie, panadería, confitería, pastelería', '베이커리, 제과, 제빵, 과자점'],
  dessert: ['dessert, confectionery, postre, repostería', '디저트'],
  bar: [
    'bar, pub, tavern, biergarten, izakaya, taberna, boliche',
    '술집, 주점, 호프, 포차, 포장마차, 이자카야, 이자까야, 대포집, 소주방, 펍',
  ],
};
