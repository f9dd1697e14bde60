title: Built for the Desert
tier: 1
steps:
  - read: A camel's hump does not hold water. It holds fat, a store of energy for times when food is scarce.
  - spell: What is stored in the hump?
    answer: fat
  - read: In a sandstorm a camel can close its nostrils. Wide feet keep it from sinking, and a thirsty one can drink about thirty gallons in a quarter of an hour.
  - spell: About how many gallons can a thirsty camel drink?
    answer: 30
    acceptedAnswers: [thirty]
  - spell: Spell "drink".
    answer: drink
  - read: The camel family began in North America, millions of years ago. Some members crossed into Asia. Others went south, and their descendants include the llama.
  - spell: Which camel relative descends from those that went south?
    answer: llama
    acceptedAnswers: [the llama, llamas]
  - spell: What surroundings bring out the best in you?
