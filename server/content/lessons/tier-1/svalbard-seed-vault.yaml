title: The World's Spare Seeds
tier: 1
steps:
  - read: On an Arctic island that belongs to Norway, a tunnel leads deep into a frozen mountain. At the end is a vault with more than a million samples of seeds.
  - spell: Spell "vault".
    answer: vault
  - read: It opened in 2008 as a backup for the world's crops. The seeds rest in foil packets at 18 degrees below zero Celsius.
  - spell: What are the packets made of?
    answer: foil
  - spell: How many degrees below zero Celsius is it inside?
    answer: 18
    acceptedAnswers: [eighteen]
  - read: The first withdrawal came in 2015, after war cut scientists off from a seed bank in Syria. They grew the seeds in other countries and sent fresh ones back.
  - spell: In which country was that seed bank?
    answer: Syria
  - spell: What else should humans keep a safe copy of?
