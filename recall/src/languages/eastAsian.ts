import { createLexicon } from './lexicon'

const HAN_NUMERALS = '一 二|两|兩 三 四 五 六 七 八 九 十'.split(' ')

export function isHiragana(text: string): boolean {
  return /[\u3041-\u3096]/.test(text)
}

export const chinese = createLexicon({
  language: 'zh',
  particlePattern:
    /什[么麼](?:时候|時候|地方)?|哪[里裡儿兒个個些]?|怎[么麼]样?|多少|我们?|请问|[东東]西|现在|[放在是的了吗嗎呢把谁誰几幾有给給过過来着]/g,
  optionalPattern: /(?:电话|電話)?[号號][码碼]|名字|尺寸|[颜顏]色|保存|[记記]得?|[叫用要去]/g,
  linkWords: '的',
  changeWords: '新 改 换 換 搬 移 挪',
  placeWords: '在 到 里 裡 上 下',
  wherePattern: /哪[里裡儿兒]|在哪|什么地方/,
  firstTimePattern: /第一次|最早/,
  lastTimePattern: /上一?次|最后一次|最近/,
  listPattern: /哪些|所有|全部|都/,
  dates: {
    today: '今天',
    yesterday: '昨天',
    lastWeekend: '上个?[周週]末',
    thisWeek: '[这這本]个?(?:[周週]|星期)',
    lastWeek: '上个?(?:[周週]|星期)',
    thisMonth: '[这這][个個]月|本月',
    lastMonth: '上[个個]?月',
    thisYear: '今年',
    lastYear: '去年',
    ago: 'COUNT[个個]?UNIT前',
    trailing: '(?:最近|过去)COUNT[个個]?UNIT',
    units: ['天', '[周週]|星期', '月', '年'],
    numerals: HAN_NUMERALS,
    seasons: ['春[天季]', '夏[天季]', '秋[天季]', '冬[天季]'],
    prepositions: '在',
    previous: '上个?',
  },
})

export const japanese = createLexicon({
  language: 'ja',
  particlePattern:
    /どこ|いつ|だれ|誰|なに|なん|何|どれ|どの|いくら|私|でしたか?|ですか?|ましたか?|ますか?|だっけ|ある|あり/g,
  optionalPattern: /(?:電話)?番号|名前|場所|サイズ|保存|[置入教](?=[いきれえ])|[\u3041-\u3096]/g,
  linkWords: 'の',
  changeWords: '新 変 移 替',
  placeWords: 'に へ 中 上 下 横',
  wherePattern: /どこ/,
  firstTimePattern: /最初|初めて/,
  lastTimePattern: /前回|最後|最近/,
  listPattern: /全部|すべて|全て/,
  dates: {
    today: '今日',
    yesterday: '昨日',
    lastWeekend: '先週末',
    thisWeek: '今週',
    lastWeek: '先週',
    thisMonth: '今月',
    lastMonth: '先月',
    thisYear: '今年',
    lastYear: '去年|昨年',
    ago: 'COUNTUNIT前',
    trailing: '(?:過去|ここ)COUNTUNIT',
    units: ['日', '週間', '[かヶカ]月', '年'],
    numerals: HAN_NUMERALS,
    seasons: ['春', '夏', '秋', '冬'],
    prepositions: 'この',
    previous: '前の',
  },
})

export const korean = createLexicon({
  language: 'ko',
  particlePattern:
    /(?<!\S)(?:(?:어디|언제|누구|누가|무엇|무슨|뭐|뭘|얼마|어떤|어느|몇|있|뒀|두었|놨|놓았|했)\S*|(?:내|내가|나|제|우리)(?!\S))|(?<=\S)(?:에서|에게|한테|으로|[은는이가을를에의])(?![가-힣])/g,
  optionalPattern:
    /(?:전화)?번호|이름|사이즈|저장\S*|알려\S*|[했었았였]?[요어지야니까나다]+(?![가-힣])/g,
  linkWords: '의',
  changeWords: '새 옮 바 변',
  placeWords: '에 로',
  wherePattern: /어디/,
  firstTimePattern: /처음\S*/,
  lastTimePattern: /(?:마지막|지난번|최근)\S*/,
  listPattern: /모두|모든|전부/,
  dates: {
    today: '오늘',
    yesterday: '어제',
    lastWeekend: '지난 ?주말',
    thisWeek: '이번 ?주',
    lastWeek: '지난 ?주',
    thisMonth: '이번 ?달',
    lastMonth: '지난 ?달',
    thisYear: '올해',
    lastYear: '작년',
    ago: 'COUNT ?UNIT ?전',
    trailing: '(?:최근|지난) COUNT ?UNIT',
    units: ['일', '주일?', '달|개월', '년'],
    numerals: '한 두 세 네 다섯 여섯 일곱 여덟 아홉 열'.split(' '),
    seasons: ['봄', '여름', '가을', '겨울'],
    prepositions: '이번',
    previous: '지난',
  },
})
