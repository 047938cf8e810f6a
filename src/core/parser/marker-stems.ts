import type { MediaType } from '../chat/model';

// Parts of the messenger's own words. They are tested only on text that structure has already singled out.

/** Each of `rows` is a space-separated list of patterns. The result matches any of them. */
function joinStems(...rows: string[]): RegExp {
  return new RegExp(rows.join(' ').replaceAll(' ', '|'));
}

/** The lowercase words for "media" and "file". */
export const MEDIA_STEM_PATTERN = joinStems(
  'm[eéèií]{1,2}d[iy] multivid fayl phương.tiện ficheiro fișier datotek мед[иі] файл фа[јй]л αρχεί πολυμέσ מדיה وسائط رسانه میڈیا',
  'मीडिया মিডিয ਮੀਡੀਆ ડિયા ડીયા மீடியா మీడియా ಮಾಧ್ಯಮ മീഡിയ สื่อ ມີເດຍ 媒[體体] 影音 미디어',
);

const MESSAGE_STEM_PATTERN = joinStems(
  'mes[sae] mensa missatge nachricht bericht besked melding meddelande viest zpráv správ wiadomo üzenet poruk sporočil',
  'pesan mesej nhắn મેસેજ сообщен повідомл съобщен порук μήνυμα הודע رسال پیام میسج मैसेज मेसेज মেসেজ ข้อความ メッセージ 메시지 消息 訊息',
);
const DELETION_STEM_PATTERN = joinStems(
  'delet lösch elimin supprim suprim apag verwijder slett rader togs tog.bort poist odstr[aá]n sma[zž] vymaz usun t[öő]r[öl]',
  'ડિલીટ বাদ șter brisa bris sil[di] hapus [pm]adam eltávolít xóa xoá удал видал изтри διαγρ מחק حذ ڈیلیٹ डिलीट हटव ডিলিট মুছে ลบ 削除 삭제 删除 刪除',
);

/** For a short text that the messenger wrote itself, in a language that `DELETED_MARKERS` lacks. */
export function describesDeletedMessage(text: string): boolean {
  const words = text.toLowerCase();
  return MESSAGE_STEM_PATTERN.test(words) && DELETION_STEM_PATTERN.test(words);
}

/** The word for "omitted" in an iPhone export whose marks were removed, and in a web export. */
export const OMITTED_WORD_PATTERN =
  /^(?:\S{2,16} ){1,2}(?:omitted|weggelassen|omitid[oa]|omise?|absente?|ocultad[oa]|omess[oa]|weggelaten)$/;

/** The lowercase nouns in an iPhone or web placeholder. The first match wins. */
export const OMITTED_TYPE_STEMS: [RegExp, MediaType][] = [
  [joinStems('gif'), 'gif'],
  [
    joinStems(
      'sticker autocol figurinha adhesiu çıkartma stiker pelekat naklejk nálepk samolepk naljepnic matrica tarra klist nhãn',
      'стикер наліпк стікер αυτοκόλλ ملصق اسٹیکر מדבקה סטיקר स्टिकर স্টিকার สติกเกอร์ ステッカー 스티커 贴图 贴纸 貼圖',
    ),
    'sticker',
  ],
  [
    joinStems('[ck]onta[ckt] kişi névjegy yhteys контакт επαφ اتصال קשר कॉन्टैक्ट संपर्क 連絡先 연락처 联系人 名片 聯絡人'),
    'contact',
  ],
  [
    joinStems('do[ck]umen belge asiakirja документ έγγραφ مستند מסמך डॉक्यूमेंट เอกสาร ドキュメント 書類 문서 文档 文件'),
    'document',
  ],
  [
    joinStems(
      '[vw][ií]d[eé][oó] видео відео βίντεο فيديو ویڈیو סרטון וידאו वीडियो ভিডিও วิดีโอ ビデオ 動画 동영상 비디오 视频 影片',
    ),
    'video',
  ],
  [
    joinStems(
      '[aáà]udio voice ^ses\\b ljud ^lyd ääni zvuk ^hang аудио аудіо ήχο صوت آڈیو שמע ऑडियो অডিও เสียง オーディオ 音声 오디오 音频 音訊',
    ),
    'voice',
  ],
  [
    joinStems(
      'imm?a[gt] bild billede afbeelding [fp]h?oto görüntü gambar imej obr[aá]z zdjęci slik kép kuva ảnh изображ зображ εικόν',
      'صور تصویر תמונה इमेज फ़ोटो फोटो ছবি ภาพ 画像 이미지 사진 图像 图片 圖片',
    ),
    'photo',
  ],
];

/** The text before the colon of an Android notice: event changes, and Hungarian, Lithuanian, Polish and Romanian wordings. */
export const NOTICE_LABEL_PATTERN = joinStems(
  '^🗓\\uFE0F?\\s\\S (?:[Hh]ozzáadtad?|[Ee]ltávolítottad?)\\sőt$ csoport\\snevét\\serről$ ^Pridėta$',
  '^(?:Doda|Usun[ąę])ł[ae]ś(?:\\(-\\S+\\))?$ ^Dodano(?:\\sdo\\skontaktów)?$ ^Membru\\snou\\sadăugat$',
);

const ENCRYPTION_NOTICE_PATTERN =
  /[Ee]nd.to.[Ee]nd|Ende.zu.Ende|extremo a extremo|bout en bout|ponta a ponta|ponto a ponto|сквозн|uçtan uca|مشفرة|מקצה לקצה|エンドツーエンド|종단간|端到端|端對端/;

const MESSAGES_WORD_PATTERN =
  /Messages|Les messages|Nachrichten|mensajes|mensagens|messaggi|Berichten|Pesan|Сообщения|Mesajlar|الرسائل|הודעות|メッセージ|메시지|消息|訊息/;

export function isEncryptionNotice(text: string): boolean {
  const start = text.slice(0, 300);
  return ENCRYPTION_NOTICE_PATTERN.test(start) && MESSAGES_WORD_PATTERN.test(start);
}
