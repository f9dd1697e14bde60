title: An Army Underground
tier: 1
steps:
  - read: In 1974, farmers in China were digging a well when they struck pieces of a life-size figure. They had found a buried army.
  - spell: What were the farmers digging?
    answer: well
    acceptedAnswers: [a well]
  - read: The soldiers are made of baked clay. There are about 8,000, and their faces, hair and armor vary from one to the next.
  - spell: What are the soldiers made of?
    answer: clay
    acceptedAnswers: [baked clay, terracotta]
  - spell: About how many soldiers are there?
    answer: 8000
    acceptedAnswers: [eight thousand]
  - read: They were made to guard China's first emperor, who died in 210 BCE. His own tomb lies nearby, still sealed, because opening it could ruin what is inside.
  - spell: Spell "tomb".
    answer: tomb
  - spell: Would you open it or leave it sealed? Give your reason.
