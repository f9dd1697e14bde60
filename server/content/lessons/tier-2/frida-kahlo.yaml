title: Painting What She Knew Best
tier: 2
steps:
  - read: Frida Kahlo grew up in a house on the edge of Mexico City and planned to become a doctor. At eighteen she was badly hurt in a bus crash.
  - spell: What career had she planned?
    answer: doctor
    acceptedAnswers: [a doctor, medicine]
  - spell: How old was she at the time of the crash?
    answer: 18
    acceptedAnswers: [eighteen]
  - read: During months in bed, she used a special easel and a mirror fixed above her. She began painting her own face.
  - spell: What was fixed above her bed?
    answer: mirror
    acceptedAnswers: [a mirror]
  - read: Her pictures show pain, pride, monkeys and bright Mexican dress. Too ill to stand at her 1953 show, she had her bed carried into the gallery and greeted guests from it.
  - spell: Spell "gallery".
    answer: gallery
  - spell: What would a true portrait of you need to include?
