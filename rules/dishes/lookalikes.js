/** Words that hold the name of a dish or cuisine by accident: there is no 커리 (curry) in 베이커리 (bakery). */
export const LOOKALIKES = [
  '베이커리, 치커리, 망우동, 자갈치, 한국수, 전국수, 중국수, 한국밥, 한국시, 한우리, 한우물',
  '마라도, 마라톤, 마라케시, 고구마라, 엄마라, 아구아, 대게임, 비어있, 캐비어, 하와인, 사케이, 에스콘, 디스콘',
  '너라면, 나라면, 이라면, 그대라면, 자연어, 시장어, 동대문어, 서대문어, 남대문어, 가게장, 일반점, 한양식, 영양식',
  '태양식, 밀양식, 광양식, 담양식, 함양식, 제일식, 한일식, 매일식, 대중식, 궁중식, 대한식, 한식구, 친구이, 약수산',
  '숯불, 타코마',
  'peter pan, pan de azúcar, pan american, las tunas, pho co',
];
