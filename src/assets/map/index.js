// Written by `npm run city -- map`.
export default {
  city: {"name":"Montevideo","centre":{"lat":-34.9058,"lng":-56.1882},"bounds":{"west":-56.3379,"south":-35.02,"east":-55.9863,"north":-34.8138},"timeZone":"America/Montevideo","credit":"© OpenMapTiles © OpenStreetMap contributors, ODbL, 2017"},
  letters: " !\"#$%&'()*+,-./0123456789:;<=>?@ABCDEFGHIJKLMNOPQRSTUVWXYZ[\\]^_`abcdefghijklmnopqrstuvwxyz{|}~ ¡¢£¤¥¦§¨©ª«¬®¯°±²³´µ¶·¸¹º»¼½¾¿ÀÁÂÃÄÅÆÇÈÉÊËÌÍÎÏÐÑÒÓÔÕÖ×ØÙÚÛÜÝÞßàáâãäåæçèéêëìíîïðñòóôõö÷øùúûüýþÿĀāĂăĄąĆćĈĉĊċČčĎďĐđĒēĔĕĖėĘęĚěĜĝĞğĠġĢģĤĥĦħĨĩĪīĬĭĮįİıĲĳĴĵĶķĸĹĺĻļĽľĿŀŁłŃńŅņŇňŉŊŋŌōŎŏŐőŒœŔŕŖŗŘřŚśŜŝŞşŠšŢţŤťŦŧŨũŪūŬŭŮůŰűŲųŴŵŶŷŸŹźŻżŽžſ–’…♥",
  tiles: require('./tiles.pmtiles'),
  glyphs: {
    'Pretendard-Regular-0-255.pbf': require('./Pretendard-Regular-0-255.pbf'),
    'Pretendard-Regular-256-511.pbf': require('./Pretendard-Regular-256-511.pbf'),
    'Pretendard-Regular-8192-8447.pbf': require('./Pretendard-Regular-8192-8447.pbf'),
    'Pretendard-Regular-9728-9983.pbf': require('./Pretendard-Regular-9728-9983.pbf'),
    'Pretendard-Bold-0-255.pbf': require('./Pretendard-Bold-0-255.pbf'),
    'Pretendard-Bold-256-511.pbf': require('./Pretendard-Bold-256-511.pbf'),
    'Pretendard-Bold-8192-8447.pbf': require('./Pretendard-Bold-8192-8447.pbf'),
    'Pretendard-Bold-9728-9983.pbf': require('./Pretendard-Bold-9728-9983.pbf'),
  },
};
