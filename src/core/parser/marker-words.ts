// The messenger's own words, for the cases that have no structural sign. Marks and a final full stop are left out.

export const DELETED_MARKERS = new Set([
  ...['This message was deleted', 'You deleted this message', 'You deleted this message as admin'],
  ...['Diese Nachricht wurde gelöscht', 'Du hast diese Nachricht gelöscht'],
  ...['Se eliminó este mensaje', 'Eliminaste este mensaje', 'Este mensaje fue eliminado'],
  ...['Ce message a été supprimé', 'Vous avez supprimé ce message'],
  ...['Mensagem apagada', 'Esta mensagem foi eliminada', 'Eliminou esta mensagem'],
  ...['Esta mensagem foi apagada', 'Essa mensagem foi apagada', 'Você apagou esta mensagem'],
  ...['Questo messaggio è stato eliminato', 'Hai eliminato questo messaggio'],
  ...['Dit bericht is verwijderd', 'Je hebt dit bericht verwijderd', 'U hebt dit bericht verwijderd'],
  ...['Данное сообщение удалено', 'Вы удалили данное сообщение', 'Это сообщение удалено', 'Вы удалили это сообщение'],
  ...['Це повідомлення видалено', 'Це повідомлення було видалено', 'Ви видалили це повідомлення'],
  ...['Ta wiadomość została usunięta', 'Usunąłeś(-aś) tę wiadomość', 'Usunięto tę wiadomość'],
  ...['Tato zpráva byla odstraněna', 'Tuto zprávu jste odstranili', 'Táto správa bola odstránená'],
  ...['Acest mesaj a fost șters', 'Ai șters acest mesaj'],
  ...["Aquest missatge s'ha suprimit", 'Has suprimit aquest missatge'],
  ...['Detta meddelande har raderats', 'Det här meddelandet har raderats', 'Du raderade detta meddelande'],
  ...['Denne besked blev slettet', 'Du slettede denne besked', 'Denne meldingen ble slettet'],
  ...['Du slettet denne meldingen', 'Tämä viesti poistettiin', 'Poistit tämän viestin'],
  ...['Αυτό το μήνυμα διαγράφηκε', 'Διαγράψατε αυτό το μήνυμα'],
  ...['Bu mesaj silindi', 'Bu mesajı sildiniz'],
  ...['Pesan ini dihapus', 'Pesan ini telah dihapus', 'Anda menghapus pesan ini'],
  ...['Mesej ini telah dipadam', 'Tin nhắn này đã bị xóa', 'Bạn đã xóa tin nhắn này'],
  ...['تم حذف هذه الرسالة', 'لقد حذفت أنت هذه الرسالة', 'لقد حذَفت هذه الرسالة', 'لقد حذفت هذه الرسالة'],
  ...['این پیام حذف شد', 'شما این پیام را حذف کردید'],
  ...['ההודעה הזו נמחקה', 'הודעה זו נמחקה', 'מחקת את ההודעה הזו'],
  ...['यह मैसेज डिलीट कर दिया गया है', 'आपने यह मैसेज डिलीट किया'],
  ...['ข้อความนี้ถูกลบแล้ว', 'คุณลบข้อความนี้แล้ว'],
  ...['このメッセージは削除されました', 'このメッセージを削除しました'],
  ...['삭제된 메시지입니다', '이 메시지는 삭제되었습니다', '이 메시지를 삭제했습니다'],
  ...['这条消息已被删除', '此消息已删除', '你已删除这条消息', '此訊息已刪除', '你已刪除此訊息'],
]);

/** The admin's name follows. */
export const ADMIN_DELETED_PREFIX = 'This message was deleted by admin';

/** Inside `<` and `>`, at the end of a body. */
export const EDITED_MARKERS = new Set([
  'This message was edited',
  'Diese Nachricht wurde bearbeitet',
  'Se editó este mensaje',
  'Ce message a été modifié',
  'Mensagem editada',
  'Esta mensagem foi editada',
  'Questo messaggio è stato modificato',
  'Dit bericht is bewerkt',
  'Сообщение изменено',
  'Это сообщение было изменено',
  'Це повідомлення відредаговано',
  'Ta wiadomość została edytowana',
  'Acest mesaj a fost editat',
  'Bu mesaj düzenlendi',
  'Pesan ini diedit',
  'تم تعديل هذه الرسالة',
  'ההודעה נערכה',
  'यह मैसेज एडिट किया गया',
  'このメッセージは編集されました',
  '此消息已编辑',
  '此訊息已編輯',
]);

/** Inside parentheses, beside a file name on Android. Other languages are learned from the transcript. */
export const ATTACHED_MARKERS = new Set([
  'file attached',
  'Datei angehängt',
  'archivo adjunto',
  'fichier joint',
  'arquivo anexado',
  'ficheiro anexado',
  'file allegato',
  'bestand bijgevoegd',
  'файл добавлен',
  'dosya ekli',
  'file terlampir',
  'الملف مرفق',
  'קובץ מצורף',
  '添付ファイル',
]);

/** The Persian and Tamil markers, which have no parentheses. */
export const ATTACHED_PREFIX = 'فایل پیوست شد ';
export const ATTACHED_SUFFIX = ' இணைக்கப்பட்டது';

/** Inside `<` and `>` on Android. Other languages are learned from the transcript. */
export const OMITTED_MARKERS = new Set([
  'Media omitted',
  'Video note omitted',
  'View once voice message omitted',
  'Medien ausgeschlossen',
  'Multimedia omitido',
  'Archivo omitido',
  'Médias omis',
  'Mídia oculta',
  'Arquivo de mídia oculto',
  'Media omessi',
  'Media weggelaten',
  'Без медиафайлов',
  'Medya dahil edilmedi',
  'Media tidak disertakan',
  'メディアなし',
]);
