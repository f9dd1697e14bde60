title: The Language That Children Invented
tier: 3
steps:
  - read: Until the late 1970s, most deaf children in Nicaragua had never met one another. Then new schools brought hundreds together. Teachers drilled them in lipreading, with little success.
  - spell: In which country were the schools?
    answer: Nicaragua
  - read: On buses and in the schoolyard, the students shared the gestures that they used at home. Younger children picked these up and added grammar, with rules that no adult had taught.
  - spell: Spell "gestures".
    answer: gestures
  - spell: What did the younger children add?
    answer: grammar
    acceptedAnswers: [rules]
  - read: In 1986, puzzled officials invited a linguist, Judy Kegl, to visit. She realized that she was watching a new language being born.
  - spell: In what year was she invited?
    answer: 1986
  - spell: What does this story tell you about the need to communicate?
